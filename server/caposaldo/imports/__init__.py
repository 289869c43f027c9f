"""Import of objects and addresses from files."""
