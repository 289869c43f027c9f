"""Periodic background jobs. Each finds its work in the database, so no request or command waits for the broker."""
