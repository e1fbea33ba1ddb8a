"""Turns an untrusted upload into a small, upright JPEG without metadata."""

import io

from PIL import Image, ImageOps

from keepsight.errors import InvalidInputError

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_PHOTO_PIXEL_COUNT = 50_000_000
INPUT_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_OUTPUT_SIZE_PX = (800, 800)
JPEG_QUALITY = 85


class InvalidPhotoError(InvalidInputError):
    code = "invalid_photo"

    def __init__(self, message: str) -> None:
        super().__init__(message, field="photo")


class PhotoTooLargeError(InvalidPhotoError):
    code = "photo_too_large"


def process_photo(content: bytes) -> bytes:
    """Raise InvalidPhotoError or a subclass of it. Both limits are checked before any pixel is decoded."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"byte_count={len(content)} exceeds MAX_PHOTO_BYTES={MAX_PHOTO_BYTES}")
    pixel_limit_error = PhotoTooLargeError(f"photo exceeds MAX_PHOTO_PIXEL_COUNT={MAX_PHOTO_PIXEL_COUNT}")
    try:
        with Image.open(io.BytesIO(content), formats=INPUT_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_PIXEL_COUNT:
                raise pixel_limit_error
            return _encode_jpeg(_decode_thumbnail(image))
    except Image.DecompressionBombError as error:
        raise pixel_limit_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError("photo is not a readable JPEG, PNG or WebP file") from error


def _decode_thumbnail(image: Image.Image) -> Image.Image:
    image.draft("RGB", MAX_OUTPUT_SIZE_PX)
    ImageOps.exif_transpose(image, in_place=True)
    thumbnail = image.convert("RGBA")
    thumbnail.thumbnail(MAX_OUTPUT_SIZE_PX)
    return thumbnail


def _encode_jpeg(image: Image.Image) -> bytes:
    # Only pixels are pasted, so the new image has no EXIF, XMP, ICC profile or comment.
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = io.BytesIO()
    opaque_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
