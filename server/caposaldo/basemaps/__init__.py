"""Raster tiles of a project."""
