def decode_text(content: bytes) -> str:
    """Decode UTF-8, UTF-16 with a byte order mark, or the Windows-1252 that Italian Excel and ArcGIS write."""
    # Loaded here because it takes 0.1 s, and most GIS files need no decoding.
    from bs4.dammit import UnicodeDammit

    return UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup or ""
