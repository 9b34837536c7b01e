from io import BytesIO
from pathlib import Path

from PIL import Image

HEIC_PHOTO = (Path(__file__).parents[1] / "form" / "kitchen.heic").read_bytes()


def encode_image(size=(60, 40), *, image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()
