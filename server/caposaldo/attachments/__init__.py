"""Photos of feature objects."""
