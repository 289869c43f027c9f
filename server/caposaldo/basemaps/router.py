from typing import Annotated

from fastapi import APIRouter, Path, Response

from caposaldo.basemaps.models import Tile
from caposaldo.basemaps.schemas import BasemapResponse
from caposaldo.basemaps.summary import MAX_ZOOM, summarize_basemap
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import NotFoundError
from caposaldo.projects.access import GrantedProject

router = APIRouter(tags=["basemaps"])

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]


@router.get("/projects/{project_id}/basemap")
def get_basemap(project: GrantedProject, session: SessionDep) -> BasemapResponse:
    """Returns the attribution, and the tile count and size of each zoom level."""
    return summarize_basemap(session, project)


@router.get(
    "/tiles/{project_id}/{z}/{x}/{y}.png", response_class=Response, responses={200: {"content": {"image/png": {}}}}
)
def get_tile(
    project: GrantedProject, z: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: TileIndex, y: TileIndex, session: SessionDep
) -> Response:
    """Returns one tile in the XYZ scheme."""
    tile = session.get(Tile, {"project_id": project.id, "zoom": z, "x": x, "y": y})
    if tile is None:
        raise NotFoundError("tile", f"{z}/{x}/{y}")
    return Response(tile.content, media_type="image/png")
