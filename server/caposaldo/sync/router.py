from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response

from caposaldo.auth.dependencies import CurrentClaims, CurrentUser
from caposaldo.core.database import get_current_time
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import CodedError
from caposaldo.projects.access import GrantedProject, get_granted_project
from caposaldo.sync.reports import list_member_statuses, store_device_report
from caposaldo.sync.schemas import (
    ConflictBody,
    DeviceReportRequest,
    ObjectWriteRequest,
    ObjectWriteResponse,
    TeamStatusResponse,
    Version,
)
from caposaldo.sync.service import apply_delete, apply_write

router = APIRouter(tags=["sync"])

CONFLICT_RESPONSE: dict[int | str, dict[str, Any]] = {409: {"model": ConflictBody}}


@router.post("/sync/objects", response_model=ObjectWriteResponse, responses=CONFLICT_RESPONSE)
def push_object(body: ObjectWriteRequest, claims: CurrentClaims, session: SessionDep, force: bool = False) -> Response:
    """Creates or updates one object. With `force` it also restores a deleted one; `baseVersion` must still match."""
    # This is the busiest route, and CurrentUser would cost it a second thread switch and a second query.
    response = apply_write(session, claims, body, force)
    return Response(response.body, response.status_code, media_type="application/json")


@router.delete("/sync/objects/{object_id}", response_model=ObjectWriteResponse, responses=CONFLICT_RESPONSE)
def delete_object(
    object_id: UUID,
    operation_id: Annotated[UUID, Query(alias="operationId")],
    base_version: Annotated[Version, Query(alias="baseVersion")],
    user: CurrentUser,
    session: SessionDep,
    force: bool = False,
) -> Response:
    """Deletes one object. `baseVersion` must match, with or without `force`, unless the object is already deleted."""
    response = apply_delete(session, user, operation_id, object_id, base_version)
    return Response(response.body, response.status_code, media_type="application/json")


@router.post("/sync/runs", status_code=204)
def report_sync_run(body: DeviceReportRequest, user: CurrentUser, session: SessionDep) -> None:
    """Records what a device still holds after a sync."""
    get_granted_project(session, user, body.project_id)
    store_device_report(session, user, body)
    session.commit()


@router.get("/projects/{project_id}/sync-status")
def get_team_status(project: GrantedProject, user: CurrentUser, session: SessionDep) -> TeamStatusResponse:
    """Returns each member's last sync and open work. For leads only."""
    if user.role != "lead":
        raise CodedError("leadRoleRequired", role=user.role)
    return TeamStatusResponse(generated_at=get_current_time(), members=list_member_statuses(session, project))
