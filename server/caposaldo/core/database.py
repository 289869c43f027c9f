"""Database engine and schema migration."""

from collections.abc import Mapping
from datetime import UTC, datetime
from pathlib import Path
from typing import Any, cast

import psycopg
from sqlalchemy import Engine, event, make_url
from sqlmodel import Session, create_engine

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"
CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(database_url: str, pool_size: int = 5) -> Engine:
    """Create an engine for an ordinary postgresql:// address."""
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    event.listen(engine, "connect", _configure_connection)
    return engine


def _configure_connection(connection: psycopg.Connection[Any], _record: object) -> None:
    # PostGIS declares high function costs, which would make PostgreSQL compile queries that run in milliseconds.
    connection.execute("SET jit = off")
    connection.commit()


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def get_driver_connection(session: Session) -> psycopg.Connection[Any]:
    """Return the psycopg connection of the session's transaction, for COPY and hand-written SQL."""
    return cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)


def fetch_value(session: Session, statement: str, parameters: Mapping[str, object]) -> Any:
    """Return the single value that `statement` selects.

    The statement is planned for its parameters each time, because the best plan depends on the project's size.
    """
    [(value,)] = get_driver_connection(session).execute(statement, parameters, prepare=False, binary=True)
    return value


def get_current_time() -> datetime:
    return datetime.now(UTC)


def migrate_database(database_url: str) -> None:
    # Importing Alembic would add 0.3 s to every other command.
    from alembic.command import upgrade
    from alembic.config import Config

    upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")
