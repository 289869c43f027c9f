from fastapi import APIRouter

from caposaldo.auth.dependencies import CurrentUser
from caposaldo.core.dependencies import SessionDep
from caposaldo.project_list.schemas import ProjectResponse
from caposaldo.project_list.size_estimate import estimate_object_bytes
from caposaldo.projects.access import list_granted_projects

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("")
def list_projects(user: CurrentUser, session: SessionDep) -> list[ProjectResponse]:
    """Lists the projects that are granted to the user."""
    return [
        ProjectResponse(
            **project.model_dump(),
            org_id=project.organization_id,
            object_bytes=estimate_object_bytes(session, project),
        )
        for project in list_granted_projects(session, user)
    ]
