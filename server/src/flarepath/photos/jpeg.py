from io import BytesIO

from PIL.JpegImagePlugin import JpegImageFile

from flarepath.errors import ApiError, ErrorCode

PHOTO_SIZE_LIMIT_BYTES = 2 * 1024 * 1024
# Bounds the decoder's memory, which the file size does not.
MAX_SIDE_PIXELS = 4096


def check_jpeg(content: bytes) -> None:
    """Raise ApiError unless `content` is a JPEG within the limits that decodes to its end."""
    if len(content) >= PHOTO_SIZE_LIMIT_BYTES:
        detail = f"file has {len(content)} bytes, expected fewer than {PHOTO_SIZE_LIMIT_BYTES}"
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, detail)
    try:
        with JpegImageFile(BytesIO(content)) as image:
            if max(image.size) > MAX_SIDE_PIXELS:
                detail = (
                    f"file has {image.width}x{image.height} pixels, expected sides up to {MAX_SIDE_PIXELS}"
                )
                raise ApiError(ErrorCode.PHOTO_TOO_LARGE, detail)
            # Decoding at the smallest scale still reads all of the data.
            image.draft(None, (1, 1))
            image.load()
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, f"file is not a whole JPEG: {error}") from error
