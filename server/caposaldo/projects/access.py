"""Who may read and write a project: its members, if they belong to its organization."""

from typing import Annotated

from fastapi import Depends
from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from caposaldo.auth.dependencies import CurrentClaims
from caposaldo.auth.models import User
from caposaldo.auth.service import get_licensed_user
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import NotFoundError
from caposaldo.core.schemas import Identifier
from caposaldo.projects.models import Layer, Membership, Project

# These run on every request, so they are built once.
_IS_GRANTED = (
    (col(Membership.project_id) == Project.id)
    & (col(Membership.user_id) == bindparam("user_id"))
    & (col(Project.organization_id) == bindparam("organization_id"))
)
_GRANTED_PROJECTS = select(Project).join(Membership, _IS_GRANTED)
_GRANTED_PROJECT = _GRANTED_PROJECTS.where(Project.id == bindparam("project_id"))
_GRANTED_LAYER = select(Layer).join(Project).join(Membership, _IS_GRANTED).where(Layer.id == bindparam("layer_id"))


def list_granted_projects(session: Session, user: User) -> list[Project]:
    return list(session.scalars(_GRANTED_PROJECTS.order_by(Project.name, Project.id), _build_parameters(user)))


def is_project_granted(session: Session, user: User, project_id: str) -> bool:
    return session.scalar(_GRANTED_PROJECT, _build_parameters(user, project_id=project_id)) is not None


def get_granted_project(session: Session, user: User, project_id: str) -> Project:
    project = session.scalar(_GRANTED_PROJECT, _build_parameters(user, project_id=project_id))
    if project is None:
        raise NotFoundError("project", project_id)
    return project


def get_granted_layer(session: Session, user: User, project_id: str, layer_id: str) -> Layer:
    layer = session.scalar(_GRANTED_LAYER, _build_parameters(user, layer_id=layer_id))
    if layer is None or layer.project_id != project_id:
        raise NotFoundError("layer", layer_id)
    return layer


def _build_parameters(user: User, **parameters: str) -> dict[str, object]:
    return {"user_id": user.id, "organization_id": user.organization_id, **parameters}


def authorize_project(claims: CurrentClaims, session: SessionDep, project_id: Identifier) -> Project:
    return get_granted_project(session, get_licensed_user(session, claims), project_id)


GrantedProject = Annotated[Project, Depends(authorize_project)]
