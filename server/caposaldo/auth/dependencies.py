from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from caposaldo.auth.google import GoogleIdentity, TokenVerifier
from caposaldo.auth.models import User
from caposaldo.auth.schemas import SignInRequest
from caposaldo.auth.service import get_licensed_user
from caposaldo.auth.tokens import SessionClaims, decode_session_token
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import CodedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def verify_identity(body: SignInRequest, request: Request) -> GoogleIdentity:
    return cast(TokenVerifier, request.app.state.token_verifier)(body.id_token)


async def get_session_claims(credentials: BearerCredentials, request: Request) -> SessionClaims:
    if credentials is None:
        raise CodedError("unauthenticated", cause="the Authorization header has no Bearer token")
    return decode_session_token(credentials.credentials, request.app.state.settings.session_secret)


VerifiedIdentity = Annotated[GoogleIdentity, Depends(verify_identity)]
CurrentClaims = Annotated[SessionClaims, Depends(get_session_claims)]


def get_current_user(claims: CurrentClaims, session: SessionDep) -> User:
    return get_licensed_user(session, claims)


CurrentUser = Annotated[User, Depends(get_current_user)]
