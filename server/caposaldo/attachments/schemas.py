from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from caposaldo.core.schemas import CamelModel, Identifier


class AttachmentUpload(CamelModel):
    local_id: UUID
    project_id: Identifier
    object_local_id: UUID
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$")
    """Digest of `file`, in lower-case hexadecimal."""
    file: UploadFile


class AttachmentResponse(CamelModel):
    local_id: UUID
    remote_key: str
