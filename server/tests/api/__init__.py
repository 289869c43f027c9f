"""Tests of the HTTP API that devices use."""
