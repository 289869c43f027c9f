from collections.abc import Iterator
from contextlib import contextmanager

from sqlmodel import Session

import caposaldo.tables  # noqa: F401
from caposaldo.core.database import create_database_engine, create_session


@contextmanager
def open_database_session(database_url: str) -> Iterator[Session]:
    """Open a session for one command or job, and close its connection afterwards."""
    engine = create_database_engine(database_url)
    try:
        with create_session(engine) as session:
            yield session
    finally:
        engine.dispose()
