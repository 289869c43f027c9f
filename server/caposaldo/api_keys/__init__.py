"""Per-project keys for read-only access."""
