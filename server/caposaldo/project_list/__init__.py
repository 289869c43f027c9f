"""A user's projects, each with the size of its download."""
