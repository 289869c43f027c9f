from typing import Annotated

from fastapi import APIRouter, Query, Response

from caposaldo.core.dependencies import SessionDep
from caposaldo.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from caposaldo.objects.bbox import parse_bbox
from caposaldo.objects.reading import read_object_page
from caposaldo.objects.schemas import ObjectPage
from caposaldo.projects.access import GrantedProject

router = APIRouter(tags=["objects"])


@router.get("/projects/{project_id}/objects", response_model=ObjectPage)
def list_objects(
    project: GrantedProject,
    session: SessionDep,
    bbox: Annotated[str | None, Query(description="west,south,east,north in WGS 84 degrees")] = None,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{1,18}$", description="`nextCursor` of an earlier page")] = "0",
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> Response:
    """Returns a page of the objects and relations that changed after `cursor`, tombstones included."""
    page = read_object_page(session, project.id, int(cursor), limit, parse_bbox(bbox) if bbox else None)
    return Response(page, media_type="application/json")
