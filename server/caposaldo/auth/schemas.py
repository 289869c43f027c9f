from datetime import datetime
from uuid import UUID

from pydantic import Field

from caposaldo.auth.models import Language, Role
from caposaldo.core.schemas import CamelModel


class SignInRequest(CamelModel):
    id_token: str = Field(min_length=1, max_length=8192)


class UserResponse(CamelModel):
    id: UUID
    email: str
    display_name: str
    organization_id: str = Field(serialization_alias="orgId")
    role: Role
    licence_valid_until: datetime
    language: Language


class SessionResponse(CamelModel):
    token: str
    user: UserResponse
    organization_name: str
    server_time: datetime
