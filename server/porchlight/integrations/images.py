"""Converts an untrusted photo to an upright, downscaled JPEG without metadata."""

from io import BytesIO

from gevent import get_hub
from pi_heif import register_heif_opener
from PIL import ExifTags, Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "HEIF", "AVIF")
MAX_EDGE_PIXELS = 2048
# Bounds a decoded image to about 200 MB. A 48-megapixel phone photo fits.
MAX_DECODED_PIXEL_COUNT = 52_000_000
JPEG_QUALITY = 82

register_heif_opener()


class InvalidImageError(Exception):
    pass


def normalize_image(data: bytes) -> bytes:
    """Return `data` as image/jpeg, or raise InvalidImageError."""
    # Decoding takes up to seconds. On a native thread it does not block the worker's greenlets.
    jpeg: bytes | None = get_hub().threadpool.apply(_convert_to_jpeg, (data,))
    if jpeg is None:
        raise InvalidImageError(
            f"data must be one of {ACCEPTED_FORMATS}, of at most {MAX_DECODED_PIXEL_COUNT} pixels"
        )
    return jpeg


def _convert_to_jpeg(data: bytes) -> bytes | None:
    try:
        with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
                return None
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            output = BytesIO()
            _copy_oriented_pixels(image).save(output, "JPEG", quality=JPEG_QUALITY)
            return output.getvalue()
    # Corrupt input raises OSError, ValueError, IndexError, struct.error and others.
    except Exception:
        return None


def _copy_oriented_pixels(image: Image.Image) -> Image.Image:
    """Copy the pixels to a white canvas, which drops transparency and all metadata."""
    pixels = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(pixels, mask=pixels)
    # Transposing `image` itself would rewrite its EXIF block, which fails on one malformed tag.
    canvas.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation)
    return ImageOps.exif_transpose(canvas)
