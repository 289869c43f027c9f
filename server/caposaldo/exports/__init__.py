"""Export of objects to files."""
