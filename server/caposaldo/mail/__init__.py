"""Mail to users: its texts and its delivery."""
