"""The versioned write path. Every change to an object, from a device or from the office, goes through it.

Callers validate new content with `find_object_errors`, and commit soon after writing: the project's change counter
stays locked until then, which makes change numbers visible in order, so that a pull cannot skip one.
"""

from collections.abc import Iterator, Sequence
from typing import NamedTuple
from uuid import UUID

import shapely
from geoalchemy2.shape import to_shape
from psycopg.errors import UniqueViolation
from pydantic_core import to_json
from shapely.geometry.base import BaseGeometry
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import CodedError
from caposaldo.objects.geometry import round_coordinates
from caposaldo.objects.models import ObjectContent
from caposaldo.objects.write_statements import (
    COPY_INTO_STAGING,
    CREATE_STAGING,
    INCOMING_COLUMN_TYPES,
    WRITE_FROM_PARAMETERS,
    WRITE_FROM_STAGING,
)
from caposaldo.projects.fields import Attributes
from caposaldo.projects.models import Layer


class Author(NamedTuple):
    name: str
    user_id: UUID | None = None


class ObjectWrite(NamedTuple):
    """The whole content of an object's next version. `base_version` is None for a creation."""

    id: UUID
    base_version: int | None
    geometry: BaseGeometry
    attributes: Attributes
    attachment_ids: Sequence[UUID] = ()
    gps_accuracy_meters: float | None = None
    deleted: bool = False

    @property
    def version(self) -> int:
        return (self.base_version or 0) + 1


class ConcurrentWriteError(CodedError):
    """An object is no longer at its base version. The transaction must be rolled back."""

    def __init__(self, layer: Layer) -> None:
        super().__init__("concurrentWrite", layerId=layer.id)


def build_object_write(
    content: ObjectContent, object_id: UUID, base_version: int, deleted: bool = False
) -> ObjectWrite:
    """Return a write that repeats stored content, to delete an object or to restore a revision."""
    return ObjectWrite(
        id=object_id,
        base_version=base_version,
        geometry=to_shape(content.geometry),
        attributes=content.attributes,
        attachment_ids=content.attachment_ids,
        gps_accuracy_meters=content.gps_accuracy_meters,
        deleted=deleted,
    )


def write_object(session: Session, layer: Layer, write: ObjectWrite, author: Author) -> None:
    """Write one object in one statement."""
    row = dict(zip(INCOMING_COLUMN_TYPES, next(_build_rows([write])), strict=True))
    _execute_write(session, WRITE_FROM_PARAMETERS, layer, author, 1, row)


def write_objects(session: Session, layer: Layer, writes: Sequence[ObjectWrite], author: Author) -> None:
    """Write many objects with distinct ids, through COPY."""
    if not writes:
        return
    with get_driver_connection(session).cursor() as cursor:
        cursor.execute(CREATE_STAGING)
        with cursor.copy(COPY_INTO_STAGING) as copy:
            copy.set_types(list(INCOMING_COLUMN_TYPES.values()))
            for row in _build_rows(writes):
                copy.write_row(row)
        _execute_write(session, WRITE_FROM_STAGING, layer, author, len(writes), {})
        cursor.execute("DROP TABLE staged_object")


def _build_rows(writes: Sequence[ObjectWrite]) -> Iterator[tuple[object, ...]]:
    """Yield values in the order of INCOMING_COLUMN_TYPES."""
    wkb_values = shapely.to_wkb(round_coordinates([write.geometry for write in writes]))
    for position, (write, wkb) in enumerate(zip(writes, wkb_values, strict=True), start=1):
        yield (
            position,
            write.id,
            write.version,
            wkb,
            to_json(write.attributes).decode(),
            list(write.attachment_ids),
            write.gps_accuracy_meters,
            write.deleted,
        )


def _execute_write(
    session: Session, statement: str, layer: Layer, author: Author, write_count: int, parameters: dict[str, object]
) -> None:
    session.flush()
    shared_parameters = {
        "project_id": layer.project_id,
        "layer_id": layer.id,
        "author_id": author.user_id,
        "author_name": author.name,
        "write_count": write_count,
    }
    try:
        result = get_driver_connection(session).execute(statement, shared_parameters | parameters).fetchone()
    except UniqueViolation as error:
        raise ConcurrentWriteError(layer) from error
    if result != (write_count,):
        raise ConcurrentWriteError(layer)
