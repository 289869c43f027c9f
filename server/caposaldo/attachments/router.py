from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Response

from caposaldo.attachments.images import THUMBNAIL_MIME_TYPE
from caposaldo.attachments.models import Attachment
from caposaldo.attachments.schemas import AttachmentResponse, AttachmentUpload
from caposaldo.attachments.service import store_attachment
from caposaldo.auth.dependencies import CurrentUser
from caposaldo.core.dependencies import SessionDep, StorageDep
from caposaldo.core.errors import NotFoundError
from caposaldo.objects.access import find_granted_object
from caposaldo.projects.access import get_granted_project, is_project_granted

router = APIRouter(prefix="/attachments", tags=["attachments"])


@router.post("")
def upload_attachment(
    upload: Annotated[AttachmentUpload, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    session: SessionDep,
    storage: StorageDep,
) -> AttachmentResponse:
    """Stores a JPEG or PNG photo of at most 15 MB. Its object need not exist yet."""
    project = get_granted_project(session, user, upload.project_id)
    find_granted_object(session, user, upload.object_local_id)
    attachment = store_attachment(
        session,
        storage,
        attachment_id=upload.local_id,
        project_id=project.id,
        object_id=upload.object_local_id,
        content=upload.file.file.read(),
        uploaded_by_id=user.id,
        expected_sha256=upload.sha256,
    )
    session.commit()
    return AttachmentResponse(local_id=attachment.id, remote_key=attachment.storage_key)


@router.get(
    "/{attachment_id}", response_class=Response, responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}}
)
def get_attachment(
    attachment_id: UUID,
    user: CurrentUser,
    session: SessionDep,
    storage: StorageDep,
    size: Literal["original", "thumbnail"] = "original",
) -> Response:
    """Returns the photo byte for byte, or its thumbnail."""
    attachment = session.get(Attachment, attachment_id)
    if attachment is None or not is_project_granted(session, user, attachment.project_id):
        raise NotFoundError("attachment", attachment_id)
    try:
        if size == "thumbnail":
            return Response(storage.read_file(attachment.thumbnail_storage_key), media_type=THUMBNAIL_MIME_TYPE)
        return Response(storage.read_file(attachment.storage_key), media_type=attachment.mime_type)
    except FileNotFoundError as error:
        raise NotFoundError("file of attachment", attachment_id) from error
