"""Image checks and thumbnails."""

from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageOps

from caposaldo.core.errors import CodedError
from caposaldo.core.limits import MAX_IMAGE_PIXELS

THUMBNAIL_EDGE_PIXELS = 400
THUMBNAIL_JPEG_QUALITY = 75
THUMBNAIL_MIME_TYPE = "image/jpeg"


class DecodedImage(NamedTuple):
    mime_type: str
    thumbnail: bytes


def decode_image(content: bytes) -> DecodedImage:
    """Check that `content` is a complete JPEG or PNG, and render its upright thumbnail."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            # Only the header has been read so far.
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            mime_type = "image/png" if image.format == "PNG" else "image/jpeg"
            image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
            thumbnail = BytesIO()
            ImageOps.exif_transpose(image).convert("RGB").save(thumbnail, "JPEG", quality=THUMBNAIL_JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        raise CodedError("imageTooLarge", maxPixels=MAX_IMAGE_PIXELS) from error
    except Exception as error:
        # On damaged data Pillow raises anything from OSError to IndexError.
        raise CodedError("invalidImage") from error
    return DecodedImage(mime_type, thumbnail.getvalue())
