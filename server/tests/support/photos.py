from io import BytesIO
from random import Random

from PIL import Image


def create_noise_jpeg(side):
    """Return a JPEG of about 0.6 bytes per pixel."""
    output = BytesIO()
    Image.frombytes("RGB", (side, side), Random(0).randbytes(3 * side * side)).save(output, "JPEG")
    return output.getvalue()
