from fastapi import APIRouter
from sqlmodel import col, select

from caposaldo.core.dependencies import SessionDep
from caposaldo.projects.access import GrantedProject
from caposaldo.projects.models import Layer
from caposaldo.projects.schemas import LayerResponse, SchemaResponse

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("/{project_id}/schema")
def get_schema(project: GrantedProject, session: SessionDep) -> SchemaResponse:
    """Returns the layers and their fields, archived ones included."""
    layers = session.exec(select(Layer).where(Layer.project_id == project.id).order_by(col(Layer.position), Layer.id))
    return SchemaResponse(epoch=project.epoch, layers=[LayerResponse.model_validate(layer) for layer in layers])
