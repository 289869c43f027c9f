"""Who may read and write a project: its members, if they belong to its organization."""

from typing import Annotated

from fastapi import Depends
from sqlmodel import Session, col, select

from caposaldo.auth.dependencies import CurrentClaims
from caposaldo.auth.models import User
from caposaldo.auth.service import USER_QUERY, get_licensed_user, require_licensed_user
from caposaldo.auth.tokens import SessionClaims
from caposaldo.core.database import get_driver_connection
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import NotFoundError
from caposaldo.core.rows import fetch_shared_row, parse_shared_row
from caposaldo.core.schemas import Identifier
from caposaldo.projects.models import Layer, Project

_IS_GRANTED = """EXISTS (
    SELECT FROM membership JOIN app_user ON app_user.id = membership.user_id
    WHERE user_id = %(user_id)s AND membership.project_id = project.id
        AND app_user.organization_id = project.organization_id
)"""
_GRANTED_PROJECT_IDS = f"SELECT id FROM project WHERE {_IS_GRANTED}"
_GRANTED_PROJECT = f"SELECT to_json(project)::text FROM project WHERE id = %(project_id)s AND {_IS_GRANTED}"
_GRANTED_LAYER = f"""
SELECT to_json(layer)::text FROM layer JOIN project ON project.id = layer.project_id
WHERE layer.id = %(layer_id)s AND project.id = %(project_id)s AND {_IS_GRANTED}
"""


def list_granted_projects(session: Session, user: User) -> list[Project]:
    rows = get_driver_connection(session).execute(_GRANTED_PROJECT_IDS, {"user_id": user.id})
    is_granted = col(Project.id).in_([project_id for (project_id,) in rows])
    return list(session.exec(select(Project).where(is_granted).order_by(Project.name, Project.id)))


def find_granted_project(session: Session, user: User, project_id: str) -> Project | None:
    return fetch_shared_row(session, Project, _GRANTED_PROJECT, {"user_id": user.id, "project_id": project_id})


def is_project_granted(session: Session, user: User, project_id: str) -> bool:
    return find_granted_project(session, user, project_id) is not None


def get_granted_project(session: Session, user: User, project_id: str) -> Project:
    project = find_granted_project(session, user, project_id)
    if project is None:
        raise NotFoundError("project", project_id)
    return project


def authorize_layer(session: Session, claims: SessionClaims, project_id: str, layer_id: str) -> tuple[User, Layer]:
    """Return the licensed user and the granted layer. Every object write calls this, so it is one statement."""
    parameters = {"user_id": claims.user_id, "project_id": project_id, "layer_id": layer_id}
    statement = f"SELECT ({USER_QUERY}), ({_GRANTED_LAYER})"
    [(user_document, layer_document)] = get_driver_connection(session).execute(statement, parameters)
    user = require_licensed_user(parse_shared_row(User, user_document), claims)
    layer = parse_shared_row(Layer, layer_document)
    if layer is None:
        raise NotFoundError("layer", layer_id)
    return user, layer


def authorize_project(claims: CurrentClaims, session: SessionDep, project_id: Identifier) -> Project:
    return get_granted_project(session, get_licensed_user(session, claims), project_id)


GrantedProject = Annotated[Project, Depends(authorize_project)]
