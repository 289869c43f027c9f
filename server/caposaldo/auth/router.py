from fastapi import APIRouter
from sqlmodel import Session

from caposaldo.auth.dependencies import CurrentUser, VerifiedIdentity
from caposaldo.auth.models import Organization, User
from caposaldo.auth.schemas import SessionResponse, UserResponse
from caposaldo.auth.service import authenticate_identity
from caposaldo.auth.tokens import create_session_token
from caposaldo.core.database import get_current_time
from caposaldo.core.dependencies import SessionDep, SettingsDep
from caposaldo.core.settings import ApiSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/google")
def sign_in_with_google(identity: VerifiedIdentity, session: SessionDep, settings: SettingsDep) -> SessionResponse:
    """Exchanges a Google ID token for a session token."""
    user = authenticate_identity(session, identity)
    session.commit()
    return _build_session_response(session, user, settings)


@router.post("/refresh")
def refresh_session(user: CurrentUser, session: SessionDep, settings: SettingsDep) -> SessionResponse:
    """Checks the licence again and issues a new session token."""
    return _build_session_response(session, user, settings)


def _build_session_response(session: Session, user: User, settings: ApiSettings) -> SessionResponse:
    return SessionResponse(
        token=create_session_token(user, settings.session_secret),
        user=UserResponse.model_validate(user),
        organization_name=session.get_one(Organization, user.organization_id).name,
        server_time=get_current_time(),
    )
