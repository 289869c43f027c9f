"""Settings, database access, errors and HTTP plumbing that all features share."""
