"""Runs an object operation at most once, however often and however concurrently a device sends it."""

from collections.abc import Callable
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from caposaldo.auth.models import User
from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import CodedError, NotFoundError
from caposaldo.core.schemas import CamelModel, ErrorBody
from caposaldo.objects.writing import Author, ConcurrentWriteError, ObjectWrite, write_object
from caposaldo.projects.models import Layer

_READ_STATE = """
SELECT status_code, body, project_id, layer_id, version, deleted
FROM (SELECT %(object_id)s::uuid AS id) AS requested
LEFT JOIN feature_object USING (id)
LEFT JOIN operation_result ON operation_id = %(operation_id)s AND user_id = %(user_id)s AND object_id = requested.id
"""
_STORE_RESULT = """
INSERT INTO operation_result (operation_id, user_id, object_id, status_code, body)
VALUES (%(operation_id)s, %(user_id)s, %(object_id)s, %(status_code)s, %(body)s)
ON CONFLICT DO NOTHING
"""


class Operation(NamedTuple):
    id: UUID
    user: User
    layer: Layer
    object_id: UUID


class ObjectState(NamedTuple):
    layer_id: str
    version: int
    deleted: bool


class Decision(NamedTuple):
    """The response to an operation, and the write that makes it true."""

    status_code: int
    body: CamelModel
    write: ObjectWrite | None = None


class StoredResponse(NamedTuple):
    status_code: int
    body: str


Decide = Callable[[ObjectState | None], Decision]


def run_operation(session: Session, operation: Operation, decide: Decide) -> StoredResponse:
    """Return the operation's stored response, or else commit the decision together with its response.

    No lock is held while deciding. If another request writes the object or stores this operation in the meantime,
    the second attempt finds the conflict or the stored response.
    """
    try:
        return _attempt_operation(session, operation, decide)
    except ConcurrentWriteError:
        session.rollback()
        return _attempt_operation(session, operation, decide)


def _attempt_operation(session: Session, operation: Operation, decide: Decide) -> StoredResponse:
    connection = get_driver_connection(session)
    key = {"operation_id": operation.id, "user_id": operation.user.id, "object_id": operation.object_id}
    [(status_code, body, project_id, layer_id, version, deleted)] = connection.execute(_READ_STATE, key)
    if project_id not in (None, operation.layer.project_id):
        raise NotFoundError("object", operation.object_id)
    if status_code is not None:
        return StoredResponse(status_code, body)

    try:
        decision = decide(None if project_id is None else ObjectState(layer_id, version, deleted))
    except CodedError as error:
        if error.status_code != 422:
            raise
        decision = Decision(error.status_code, ErrorBody.model_validate(error))

    # The response is stored first, so that the write, which locks the project's counter, comes last.
    response = StoredResponse(decision.status_code, decision.body.model_dump_json())
    if connection.execute(_STORE_RESULT, key | response._asdict()).rowcount == 0:
        raise ConcurrentWriteError(operation.layer)
    if decision.write is not None:
        write_object(session, operation.layer, decision.write, Author(operation.user.display_name, operation.user.id))
    session.commit()
    return response
