"""Server tests. They need PostgreSQL with PostGIS; see conftest.py."""
