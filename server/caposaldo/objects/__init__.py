"""Feature objects: validation, the versioned write path and paged reads."""
