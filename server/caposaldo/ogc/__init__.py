"""Read-only OGC API Features, Part 1, for QGIS and GDAL."""
