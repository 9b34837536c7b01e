import gzip

import pytest


@pytest.mark.parametrize("url", ["/me", "/account/delete"])
def test_compressed_body_equals_the_plain_body(owner_client, url):
    response = owner_client.get(url, headers={"Accept-Encoding": "gzip, br"})

    assert gzip.decompress(response.data) == owner_client.get(url).data


@pytest.mark.parametrize(
    ("accepted_encodings", "expected_encoding"),
    [("gzip", "gzip"), ("*", "gzip"), ("", None), ("br", None), ("gzip;q=0", None)],
)
def test_encoding_follows_the_request(owner_client, accepted_encodings, expected_encoding):
    response = owner_client.get("/me", headers={"Accept-Encoding": accepted_encodings})

    assert response.content_encoding == expected_encoding


def test_short_body_is_not_compressed(client):
    response = client.get("/health", headers={"Accept-Encoding": "gzip"})

    assert response.json == {"status": "ok"}
