from collections.abc import Sequence
from uuid import uuid4

from sqlmodel import Session, col, select

from caposaldo.core.errors import InputError
from caposaldo.projects.models import Layer, Project


def get_project(session: Session, project_id: str) -> Project:
    project = session.get(Project, project_id)
    if project is None:
        raise InputError(f"project {project_id} not found; see `caposaldo project list`")
    return project


def list_projects(session: Session) -> Sequence[Project]:
    return session.exec(select(Project).order_by(Project.organization_id, Project.id)).all()


def list_layers(session: Session, project: Project) -> Sequence[Layer]:
    """Return the project's layers in the order of its file, then the archived ones."""
    query = select(Layer).where(Layer.project_id == project.id).order_by(col(Layer.archived), col(Layer.position))
    return session.exec(query).all()


def get_layer(session: Session, project: Project, key: str) -> Layer:
    layers = {layer.key: layer for layer in list_layers(session, project)}
    if key not in layers:
        raise InputError(f"project {project.id} has no layer {key!r}; its layers are: {', '.join(layers)}")
    return layers[key]


def renew_epochs(session: Session) -> int:
    """Give every project a new epoch, which makes devices pull from the start. Return the project count."""
    projects = list_projects(session)
    for project in projects:
        project.epoch = uuid4()
    session.flush()
    return len(projects)
