"""Session tokens. A token only names the user; access is checked in the database on every request."""

from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from caposaldo.core.database import get_current_time
from caposaldo.core.errors import CodedError

ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=30)


def create_session_token(user_id: UUID, secret: SecretStr) -> str:
    claims = {"sub": str(user_id), "exp": get_current_time() + SESSION_LIFETIME}
    return jwt.encode(claims, _load_key(secret), ALGORITHM)


def decode_session_token(token: str, secret: SecretStr) -> UUID:
    """Return the id of the user to whom `token` was issued."""
    try:
        claims = jwt.decode(token, _load_key(secret), [ALGORITHM], options={"require": ["sub", "exp"]})
    except jwt.InvalidTokenError:
        raise CodedError("unauthenticated", cause="the session token is invalid or expired") from None
    return UUID(claims["sub"])


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), ALGORITHM)
