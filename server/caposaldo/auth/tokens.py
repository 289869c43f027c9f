"""Session tokens. A token only names the user; access is checked in the database on every request."""

from contextlib import suppress
from datetime import timedelta
from functools import cache, lru_cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr

from caposaldo.auth.models import User
from caposaldo.core.database import get_current_time
from caposaldo.core.errors import CodedError

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=30)
VERIFIED_TOKEN_CACHE_SIZE = 1024


class SessionClaims(NamedTuple):
    user_id: UUID
    google_subject: str | None
    expiry_timestamp: float


def create_session_token(user: User, secret: SecretStr) -> str:
    claims = {"sub": str(user.id), "google_sub": user.google_subject, "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, _load_key(secret), ALGORITHM)


def decode_session_token(token: str, secret: SecretStr) -> SessionClaims:
    with suppress(jwt.InvalidTokenError):
        claims = _verify_token(token, secret)
        if get_current_time().timestamp() < claims.expiry_timestamp:
            return claims
    raise CodedError("unauthenticated", cause="the session token is invalid or expired")


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str, secret: SecretStr) -> SessionClaims:
    """A sync sends one token hundreds of times. A cached result can have expired since it was verified."""
    claims = jwt.decode(token, _load_key(secret), [ALGORITHM], options={"require": ["sub", "exp"]})
    return SessionClaims(UUID(claims["sub"]), claims.get("google_sub"), claims["exp"])


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
