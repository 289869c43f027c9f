"""Who may read and write a project: its members, if they belong to its organization."""

from typing import Annotated

from fastapi import Depends
from sqlmodel import Session, col, select

from caposaldo.auth.dependencies import CurrentClaims
from caposaldo.auth.models import User
from caposaldo.auth.service import get_licensed_user
from caposaldo.core.database import get_driver_connection
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import NotFoundError
from caposaldo.core.rows import fetch_shared_row
from caposaldo.core.schemas import Identifier
from caposaldo.projects.models import Layer, Project

_IS_GRANTED = """
project.organization_id = %(organization_id)s
AND EXISTS (SELECT FROM membership WHERE project_id = project.id AND user_id = %(user_id)s)
"""
_GRANTED_PROJECT = f"SELECT to_json(project)::text FROM project WHERE id = %(project_id)s AND {_IS_GRANTED}"
_GRANTED_LAYER = f"""
SELECT to_json(layer)::text FROM layer JOIN project ON project.id = layer.project_id
WHERE layer.id = %(layer_id)s AND {_IS_GRANTED}
"""
_GRANTED_PROJECT_IDS = f"SELECT id FROM project WHERE {_IS_GRANTED}"


def list_granted_projects(session: Session, user: User) -> list[Project]:
    project_ids = [
        row[0] for row in get_driver_connection(session).execute(_GRANTED_PROJECT_IDS, _build_parameters(user))
    ]
    return list(
        session.exec(select(Project).where(col(Project.id).in_(project_ids)).order_by(Project.name, Project.id))
    )


def find_granted_project(session: Session, user: User, project_id: str) -> Project | None:
    return fetch_shared_row(session, Project, _GRANTED_PROJECT, _build_parameters(user, project_id=project_id))


def is_project_granted(session: Session, user: User, project_id: str) -> bool:
    return find_granted_project(session, user, project_id) is not None


def get_granted_project(session: Session, user: User, project_id: str) -> Project:
    project = find_granted_project(session, user, project_id)
    if project is None:
        raise NotFoundError("project", project_id)
    return project


def get_granted_layer(session: Session, user: User, project_id: str, layer_id: str) -> Layer:
    layer = fetch_shared_row(session, Layer, _GRANTED_LAYER, _build_parameters(user, layer_id=layer_id))
    if layer is None or layer.project_id != project_id:
        raise NotFoundError("layer", layer_id)
    return layer


def _build_parameters(user: User, **parameters: str) -> dict[str, object]:
    return {"user_id": user.id, "organization_id": user.organization_id, **parameters}


def authorize_project(claims: CurrentClaims, session: SessionDep, project_id: Identifier) -> Project:
    return get_granted_project(session, get_licensed_user(session, claims), project_id)


GrantedProject = Annotated[Project, Depends(authorize_project)]
