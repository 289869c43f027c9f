from typing import Annotated

from fastapi import APIRouter, Query

from caposaldo.auth.dependencies import CurrentUser
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.limits import MAX_SEARCH_QUERY_LENGTH
from caposaldo.projects.access import list_granted_projects
from caposaldo.search.schemas import AddressResult
from caposaldo.search.service import find_addresses

router = APIRouter(tags=["search"])


@router.get("/search")
def search_addresses(
    q: Annotated[str, Query(max_length=MAX_SEARCH_QUERY_LENGTH)], user: CurrentUser, session: SessionDep
) -> list[AddressResult]:
    """Searches the addresses of the user's projects, ignoring case, accents and small typos."""
    return find_addresses(session, [project.id for project in list_granted_projects(session, user)], q)
