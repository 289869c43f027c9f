"""Reads the rows that authorize a request. They are read every time, but rarely change, so their parsing is cached."""

from collections.abc import Mapping
from functools import lru_cache
from typing import TypeVar, cast

from pydantic_core import from_json
from sqlmodel import Session, SQLModel

from caposaldo.core.database import get_driver_connection

PARSED_ROW_CACHE_SIZE = 1024

ModelT = TypeVar("ModelT", bound=SQLModel)


def fetch_shared_row(
    session: Session, model: type[ModelT], statement: str, parameters: Mapping[str, object]
) -> ModelT | None:
    """Return the row that `statement` selects as JSON text, without the cost of the ORM."""
    row = get_driver_connection(session).execute(statement, parameters).fetchone()
    return None if row is None else parse_shared_row(model, row[0])


def parse_shared_row(model: type[ModelT], document: str | None) -> ModelT | None:
    """Requests share the returned instance: do not change it or add it to a session."""
    return None if document is None else cast(ModelT, _parse_row(model, document))


@lru_cache(maxsize=PARSED_ROW_CACHE_SIZE)
def _parse_row(model: type[SQLModel], document: str) -> SQLModel:
    return model.model_validate(from_json(document))
