"""API server and office command line of Caposaldo."""
