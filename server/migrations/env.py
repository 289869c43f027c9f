"""Runs migrations on the database that the caller names, or else on DATABASE_URL."""

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlmodel import SQLModel

import caposaldo.tables  # noqa: F401
from caposaldo.core.database import create_database_engine
from caposaldo.core.settings import DatabaseSettings, load_settings

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=SQLModel.metadata,
        # Leaves out PostGIS's own tables, which autogenerate would drop.
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
