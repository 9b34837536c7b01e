import pytest

from tests.support.pages import parse_page


def test_button_links_to_screen_with_query(client):
    page = parse_page(client.get("/open/email-link?token=abc&purpose=signIn"))

    assert page.select_one("a.button")["href"] == "porchlight://email-link?token=abc&purpose=signIn"


def test_page_opens_app_automatically(client):
    page = parse_page(client.get("/open/leads/42"))

    assert page.select_one("[http-equiv=refresh]")["content"] == "0; url=porchlight://leads/42"


def test_page_sends_no_referrer(client):
    response = client.get("/open/email-link?token=abc")

    assert response.headers["Referrer-Policy"] == "no-referrer"


def test_query_is_percent_encoded(client):
    page = parse_page(client.get('/open/inbox?screen_path="><b>'))

    assert page.select_one("a.button")["href"] == "porchlight://inbox?screen_path=%22%3E%3Cb%3E"


@pytest.mark.parametrize(
    "screen_path",
    ["https://example.org", "example.org", "@example", "a/../b", "%5Cexample", "a%0A"],
)
def test_path_outside_app_is_not_found(client, screen_path):
    assert client.get(f"/open/{screen_path}").status_code == 404
