"""The `caposaldo` command: one module per command group."""
