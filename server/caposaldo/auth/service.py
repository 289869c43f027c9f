from sqlmodel import Session, select

from caposaldo.auth.google import GoogleIdentity
from caposaldo.auth.models import User
from caposaldo.auth.tokens import SessionClaims
from caposaldo.core.database import get_current_time
from caposaldo.core.errors import CodedError
from caposaldo.core.rows import fetch_shared_row

USER_QUERY = "SELECT to_json(app_user)::text FROM app_user WHERE id = %(user_id)s"


def authenticate_identity(session: Session, identity: GoogleIdentity) -> User:
    """Return the licensed user with the identity's email address, and bind it to that Google account.

    The binding keeps out a later owner of a reassigned address.
    """
    email = identity.email.lower()
    user = session.exec(select(User).where(User.email == email).with_for_update()).first()
    if user is None:
        raise CodedError("licence", cause="the account is unknown", email=email, userId=None)
    if user.google_subject not in (None, identity.subject):
        raise CodedError("licence", cause="the address is bound to another Google account", email=email, userId=None)
    _require_licence(user)
    user.google_subject = identity.subject
    return user


def get_licensed_user(session: Session, claims: SessionClaims) -> User:
    return require_licensed_user(fetch_shared_row(session, User, USER_QUERY, {"user_id": claims.user_id}), claims)


def require_licensed_user(user: User | None, claims: SessionClaims) -> User:
    """Check the result of USER_QUERY against the session token."""
    if user is None:
        raise CodedError("licence", cause="the account is unknown", email=None, userId=str(claims.user_id))
    _require_licence(user)
    if user.google_subject != claims.google_subject:
        raise CodedError("unauthenticated", cause="the session token was issued to an earlier owner of the address")
    return user


def _require_licence(user: User) -> None:
    if user.removed_at is not None:
        cause = "the account was removed"
    elif user.licence_valid_until is None:
        cause = "the account has none"
    elif user.licence_valid_until < get_current_time():
        cause = f"it expired at {user.licence_valid_until.isoformat()}"
    else:
        return
    raise CodedError("licence", cause=cause, email=user.email, userId=str(user.id))
