"""Links between feature objects."""
