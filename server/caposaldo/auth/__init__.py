"""Accounts, Google sign-in, session tokens and the licence check."""
