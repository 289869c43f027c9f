from bs4.dammit import UnicodeDammit


def decode_text(content: bytes) -> str:
    """Decode UTF-8, UTF-16 with a byte order mark, or the Windows-1252 that Italian Excel and ArcGIS write."""
    return UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
