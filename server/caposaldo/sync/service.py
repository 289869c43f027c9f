"""Decides the outcome of an object write or delete from a device."""

from uuid import UUID

from sqlmodel import Session

from caposaldo.attachments.service import find_missing_attachment_ids
from caposaldo.auth.models import User
from caposaldo.auth.tokens import SessionClaims
from caposaldo.core.errors import CodedError
from caposaldo.core.limits import MAX_ATTACHMENTS_PER_OBJECT
from caposaldo.objects.access import find_granted_object
from caposaldo.objects.geometry import parse_geometry
from caposaldo.objects.models import FeatureObject
from caposaldo.objects.reading import read_server_object
from caposaldo.objects.validation import find_object_errors
from caposaldo.objects.writing import ObjectWrite, build_object_write
from caposaldo.projects.access import authorize_layer
from caposaldo.projects.models import Layer
from caposaldo.sync.operations import Decision, ObjectState, Operation, StoredResponse, run_operation
from caposaldo.sync.schemas import ConflictBody, ObjectWriteRequest, ObjectWriteResponse


def apply_write(session: Session, claims: SessionClaims, request: ObjectWriteRequest, force: bool) -> StoredResponse:
    """Create or update an object, and commit. `force` allows replacing a tombstone, never a newer version."""
    user, layer = authorize_layer(session, claims, request.project_id, request.layer_id)
    operation = Operation(request.operation_id, user, layer, request.local_id)

    def decide_write(state: ObjectState | None) -> Decision:
        if state and state.layer_id != layer.id:
            raise CodedError("layerMismatch", objectId=str(request.local_id), actual=state.layer_id, layerId=layer.id)
        if state and (state.version != request.base_version or (state.deleted and not force)):
            return _decide_conflict(session, request.local_id, request.base_version)
        write = _build_validated_write(layer, request)
        missing_ids = find_missing_attachment_ids(session, layer.project_id, request.attachment_ids)
        return Decision(200, _build_response(operation.id, write.id, write.version, missing_ids), write)

    return run_operation(session, operation, decide_write)


def apply_delete(
    session: Session, user: User, operation_id: UUID, object_id: UUID, base_version: int
) -> StoredResponse:
    """Replace an object with a tombstone, and commit."""
    feature_object = find_granted_object(session, user, object_id)
    if feature_object is None:
        # The object was created after the backup from which the server was restored.
        return StoredResponse(200, _build_response(operation_id, object_id, base_version, []).model_dump_json())

    def decide_delete(state: ObjectState | None) -> Decision:
        current = session.get_one(FeatureObject, object_id, populate_existing=True)
        if current.deleted:
            return Decision(200, _build_response(operation_id, object_id, current.version, []))
        if current.version != base_version:
            return _decide_conflict(session, object_id, base_version)
        write = build_object_write(current, object_id, base_version, deleted=True)
        return Decision(200, _build_response(operation_id, object_id, write.version, []), write)

    layer = session.get_one(Layer, feature_object.layer_id)
    return run_operation(session, Operation(operation_id, user, layer, object_id), decide_delete)


def _build_validated_write(layer: Layer, request: ObjectWriteRequest) -> ObjectWrite:
    attachment_ids = list(dict.fromkeys(request.attachment_ids))
    if len(attachment_ids) > MAX_ATTACHMENTS_PER_OBJECT:
        raise CodedError("tooManyAttachments", count=len(attachment_ids), max=MAX_ATTACHMENTS_PER_OBJECT)
    geometry = parse_geometry(request.geometry)
    if errors := find_object_errors(layer, [geometry], [request.attributes]).get(0):
        raise errors[0]
    return ObjectWrite(
        request.local_id,
        request.base_version,
        geometry,
        request.attributes,
        attachment_ids,
        request.gps_accuracy_meters,
    )


def _decide_conflict(session: Session, object_id: UUID, base_version: int | None) -> Decision:
    server_object = read_server_object(session, object_id)
    error = CodedError(
        "conflict", objectId=str(object_id), baseVersion=base_version, serverVersion=server_object.server_version
    )
    body = ConflictBody(code=error.code, reason=error.reason, params=error.params, server_object=server_object)
    return Decision(error.status_code, body)


def _build_response(
    operation_id: UUID, object_id: UUID, version: int, missing_attachment_ids: list[UUID]
) -> ObjectWriteResponse:
    return ObjectWriteResponse(
        operation_id=operation_id,
        server_id=object_id,
        server_version=version,
        missing_attachment_ids=missing_attachment_ids,
    )
