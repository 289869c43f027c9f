from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from caposaldo.auth.google import GoogleIdentity, TokenVerifier
from caposaldo.auth.models import User
from caposaldo.auth.schemas import SignInRequest
from caposaldo.auth.service import get_licensed_user
from caposaldo.auth.tokens import decode_session_token
from caposaldo.core.dependencies import SessionDep, SettingsDep
from caposaldo.core.errors import CodedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def verify_identity(body: SignInRequest, request: Request) -> GoogleIdentity:
    return cast(TokenVerifier, request.app.state.token_verifier)(body.id_token)


def get_current_user(credentials: BearerCredentials, settings: SettingsDep, session: SessionDep) -> User:
    if credentials is None:
        raise CodedError("unauthenticated", cause="the Authorization header has no Bearer token")
    return get_licensed_user(session, decode_session_token(credentials.credentials, settings.session_secret))


VerifiedIdentity = Annotated[GoogleIdentity, Depends(verify_identity)]
CurrentUser = Annotated[User, Depends(get_current_user)]
