"""Session tokens. A token only names the user; access is checked in the database on every request."""

from datetime import timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr

from caposaldo.auth.models import User
from caposaldo.core.database import get_current_time
from caposaldo.core.errors import CodedError

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=30)


class SessionClaims(NamedTuple):
    user_id: UUID
    google_subject: str | None


def create_session_token(user: User, secret: SecretStr) -> str:
    claims = {"sub": str(user.id), "google_sub": user.google_subject, "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, _load_key(secret), ALGORITHM)


def decode_session_token(token: str, secret: SecretStr) -> SessionClaims:
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError:
        raise CodedError("unauthenticated", cause="the session token is invalid or expired") from None
    return SessionClaims(UUID(claims["sub"]), claims.get("google_sub"))


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
