from io import BytesIO

import pytest
from PIL import Image

SHARE_URL = "https://book.example.com/f/maple-cleaning"


def test_qr_code_is_a_print_size_png(staff_client):
    response = staff_client.get("/form/qr-code", query_string={"url": SHARE_URL})

    image = Image.open(BytesIO(response.data))
    assert (image.format, image.size) == ("PNG", (1480, 1480))


@pytest.mark.parametrize(
    "url", ["", "https://example.com/", SHARE_URL + "a" * 1000], ids=["empty", "foreign", "long"]
)
def test_qr_code_is_refused_for_any_other_url(owner_client, url):
    assert owner_client.get("/form/qr-code", query_string={"url": url}).status_code == 422
