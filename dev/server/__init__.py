"""Development entry of the server: stand-ins for Google and mail, and demo data."""
