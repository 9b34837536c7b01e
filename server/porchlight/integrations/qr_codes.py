from io import BytesIO

import qrcode

# Gives the shortest link about 1,500 pixels, which prints 12 cm wide at 300 dpi.
MODULE_PIXELS = 40


def render_qr_code_png(url: str) -> bytes:
    output = BytesIO()
    qrcode.make(url, box_size=MODULE_PIXELS).save(output)
    return output.getvalue()
