from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from caposaldo.core.dependencies import SessionDep
from caposaldo.core.error_responses import describe_errors
from caposaldo.core.schemas import CamelModel

router = APIRouter(tags=["health"])


class HealthResponse(CamelModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors(503))
def get_health(session: SessionDep) -> HealthResponse:
    """Answers 200 if the database is reachable."""
    session.exec(select(1))
    return HealthResponse()
