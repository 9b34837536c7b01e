from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageFile

from porchlight.integrations.images import InvalidImageError, normalize_image
from tests.support.images import HEIC_PHOTO, encode_image

ROTATE_90_ORIENTATION = 6


def open_normalized_image(data):
    return Image.open(BytesIO(normalize_image(data)))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGB"), ("GIF", "P")],
)
def test_supported_image_becomes_an_rgb_jpeg(image_format, mode):
    image = open_normalized_image(encode_image(image_format=image_format, mode=mode))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (60, 40))


def test_heic_photo_becomes_a_jpeg():
    image = open_normalized_image(HEIC_PHOTO)

    assert (image.format, image.size) == ("JPEG", (128, 64))


def test_large_photo_is_downscaled():
    assert open_normalized_image(encode_image((4032, 3024))).size == (2048, 1536)


def test_photo_is_rotated_upright():
    exif = build_exif(ExifTags.Base.Orientation, ROTATE_90_ORIENTATION)

    assert open_normalized_image(encode_image((60, 40), exif=exif)).size == (40, 60)


def test_photo_with_a_malformed_exif_tag_is_rotated_upright():
    exif = build_exif(ExifTags.Base.Orientation, ROTATE_90_ORIENTATION)
    exif[ExifTags.Base.Artist] = "text"
    # Renumbering the tag puts text where XResolution needs a fraction.
    malformed_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    assert open_normalized_image(encode_image((60, 40), exif=malformed_exif)).size == (40, 60)


def test_metadata_is_removed():
    exif = build_exif(ExifTags.Base.Artist, "private")
    photo = encode_image(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in normalize_image(photo)


def test_transparency_becomes_white():
    image = open_normalized_image(encode_image(image_format="PNG", mode="RGBA"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"<svg/>",
        encode_image((600, 400))[:1000],
        HEIC_PHOTO[:-20],
        encode_image(image_format="TIFF"),
    ],
    ids=["empty", "svg", "truncated-jpeg", "truncated-heic", "tiff"],
)
def test_unreadable_image_is_refused(data):
    with pytest.raises(InvalidImageError):
        normalize_image(data)


@pytest.mark.parametrize("edge_pixels", [8_000, 14_000])
def test_decompression_bomb_is_refused_without_decoding(monkeypatch, edge_pixels):
    bomb = encode_image((edge_pixels, edge_pixels), image_format="PNG", mode="1")
    decoded_images = []
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda image: decoded_images.append(image))

    with pytest.raises(InvalidImageError):
        normalize_image(bomb)

    assert decoded_images == []
