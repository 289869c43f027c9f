"""The real application, with a stand-in for Google and with CORS for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from caposaldo.auth.google import GoogleIdentity
from caposaldo.core.errors import CodedError
from caposaldo.core.settings import ApiSettings
from caposaldo.main import create_app

_TOKEN_PREFIX = "dev:"
_LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: ApiSettings) -> FastAPI:
    app = create_app(settings, verify_dev_token)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=_LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def verify_dev_token(id_token: str) -> GoogleIdentity:
    """Accept `dev:<email>` in place of a Google ID token."""
    if not id_token.startswith(_TOKEN_PREFIX):
        raise CodedError("unauthenticated", cause=f"idToken does not start with {_TOKEN_PREFIX}")
    email = id_token.removeprefix(_TOKEN_PREFIX).lower()
    return GoogleIdentity(subject=f"{_TOKEN_PREFIX}{email}", email=email)
