from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, HTTPException, Path, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBasic, HTTPBasicCredentials, HTTPBearer
from sqlmodel import Session

from caposaldo.api_keys.service import is_api_key_valid
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.error_responses import build_error_response
from caposaldo.core.errors import CodedError, InputError, NotFoundError
from caposaldo.core.rows import fetch_shared_row
from caposaldo.core.schemas import IDENTIFIER_PATTERN
from caposaldo.projects.models import Layer, Project, build_layer_id

PROJECT_QUERY = "SELECT to_json(project)::text FROM project WHERE id = %(id)s"
LAYER_QUERY = "SELECT to_json(layer)::text FROM layer WHERE id = %(id)s"

bearer_scheme = HTTPBearer(scheme_name="apiKeyAsToken", auto_error=False)
basic_scheme = HTTPBasic(scheme_name="apiKeyAsPassword", auto_error=False)

LayerKey = Annotated[str, Path(pattern=IDENTIFIER_PATTERN)]


class OgcRoute(APIRoute):
    """Answers as the standard and GIS clients expect: 400 for a bad parameter, and a Basic challenge with 401."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_ogc_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except RequestValidationError as error:
                cause = "; ".join(f"{detail['loc'][-1]}: {detail['msg']}" for detail in error.errors())
                response = build_error_response(InputError(cause))
                response.status_code = 400
            except HTTPException:
                response = build_error_response(CodedError("unauthenticated", cause="malformed Basic credentials"))
            except CodedError as error:
                response = build_error_response(error)
            if response.status_code == 401:
                response.headers["WWW-Authenticate"] = 'Basic realm="Caposaldo"'
            return response

        return handle_ogc_request


def authorize_project(
    project_id: str,
    session: SessionDep,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    basic: Annotated[HTTPBasicCredentials | None, Depends(basic_scheme)],
) -> Project:
    key = bearer.credentials if bearer else basic.password if basic else None
    if not key or not is_api_key_valid(session, project_id, key):
        raise CodedError("unauthenticated", cause="send the project's API key as a Bearer token or Basic password")
    project = fetch_shared_row(session, Project, PROJECT_QUERY, {"id": project_id})
    if project is None:
        raise NotFoundError("project", project_id)
    return project


ProjectDep = Annotated[Project, Depends(authorize_project)]


def get_published_layer(session: Session, project: Project, key: str) -> Layer:
    layer = fetch_shared_row(session, Layer, LAYER_QUERY, {"id": build_layer_id(project.id, key)})
    if layer is None or layer.archived:
        raise NotFoundError("collection", key)
    return layer


def build_root_url(request: Request, project: Project) -> str:
    return f"{request.base_url}ogc/{project.id}"
