from fastapi import APIRouter
from sqlmodel import col, select

from caposaldo.auth.dependencies import CurrentUser
from caposaldo.core.dependencies import SessionDep
from caposaldo.objects.reading import estimate_object_bytes
from caposaldo.projects.access import GrantedProject, list_granted_projects
from caposaldo.projects.models import Layer
from caposaldo.projects.schemas import LayerResponse, ProjectResponse, SchemaResponse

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


@router.get("/{project_id}/schema")
def get_schema(project: GrantedProject, session: SessionDep) -> SchemaResponse:
    """Returns the layers and their fields, archived ones included."""
    layers = session.exec(select(Layer).where(Layer.project_id == project.id).order_by(col(Layer.position), Layer.id))
    return SchemaResponse(epoch=project.epoch, layers=[LayerResponse.model_validate(layer) for layer in layers])
