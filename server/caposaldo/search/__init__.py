"""Address search."""
