"""Verification of Google ID tokens."""

from collections.abc import Callable
from functools import partial
from typing import NamedTuple

from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token
from requests import Session

from caposaldo.core.errors import CodedError

CLOCK_SKEW_SECONDS = 60
CERTIFICATE_TIMEOUT_SECONDS = 10


class GoogleIdentity(NamedTuple):
    subject: str
    email: str


TokenVerifier = Callable[[str], GoogleIdentity]


class GoogleTokenVerifier:
    """Accepts ID tokens that Google issued to one of `client_ids` for a verified email address."""

    def __init__(self, client_ids: list[str], http_session: Session) -> None:
        self._client_ids = client_ids
        self._transport = partial(Request(http_session), timeout=CERTIFICATE_TIMEOUT_SECONDS)

    def __call__(self, id_token: str) -> GoogleIdentity:
        try:
            claims = verify_oauth2_token(id_token, self._transport, self._client_ids, CLOCK_SKEW_SECONDS)
        except TransportError as error:
            raise CodedError("unavailable", dependency="Google's certificate endpoint") from error
        except (GoogleAuthError, ValueError):
            # The library's message can quote the token.
            raise CodedError("unauthenticated", cause="idToken is invalid or expired") from None
        if claims.get("email_verified") is not True:
            raise CodedError("unauthenticated", cause="idToken has no verified email address")
        return GoogleIdentity(subject=claims["sub"], email=claims["email"])


def create_google_verifier(client_ids: list[str]) -> GoogleTokenVerifier:
    """Create a verifier that caches Google's certificates for as long as their Cache-Control header allows."""
    return GoogleTokenVerifier(client_ids, CacheControl(Session()))
