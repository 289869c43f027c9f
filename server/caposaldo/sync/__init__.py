"""Idempotent object operations from devices, and device sync reports."""
