"""Projects, their members and their layer schemas."""
