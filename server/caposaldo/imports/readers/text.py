import logging
import re

from caposaldo.core.errors import InputError

UTF_8_ACCENTED_LETTER_PATTERN = re.compile(rb"\xc3[\xa0-\xbc]")

# The library's warning about undecodable bytes would repeat the error below.
logging.getLogger("bs4.dammit").setLevel(logging.ERROR)


def decode_text(content: bytes) -> str:
    """Decode UTF-8, UTF-16 with a byte order mark, or the Windows-1252 that Italian Excel and ArcGIS write."""
    # Loaded here because it takes 0.1 s, and most GIS files need no decoding.
    from bs4.dammit import UnicodeDammit

    decoded = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"])
    is_supported = str(decoded.original_encoding).startswith(("utf-", "windows-1252"))
    if decoded.contains_replacement_characters or not is_supported:
        raise InputError("The file's text is neither UTF-8 nor Windows-1252. Save it again as UTF-8.")
    if decoded.original_encoding == "windows-1252" and UTF_8_ACCENTED_LETTER_PATTERN.search(content):
        raise InputError("The file mixes UTF-8 and Windows-1252 text. Correct its accented letters and save it again.")
    return decoded.unicode_markup or ""
