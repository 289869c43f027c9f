from hashlib import sha256
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from caposaldo.attachments.images import decode_image
from caposaldo.attachments.models import Attachment
from caposaldo.core.errors import CodedError, NotFoundError
from caposaldo.core.limits import MAX_ATTACHMENT_BYTES
from caposaldo.core.storage import MediaStorage


def _lock_attachment_files(session: Session, attachment_id: UUID) -> None:
    """Hold the files of `attachment_id` until the transaction ends. It may have no row to lock."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(str(attachment_id), 0))))


def store_attachment(
    session: Session,
    storage: MediaStorage,
    *,
    attachment_id: UUID,
    project_id: str,
    object_id: UUID,
    content: bytes,
    uploaded_by_id: UUID,
    expected_sha256: str,
) -> Attachment:
    """Store a photo and its thumbnail. Storing the same id and content again rewrites the files."""
    if len(content) > MAX_ATTACHMENT_BYTES:
        raise CodedError("attachmentTooLarge", maxBytes=MAX_ATTACHMENT_BYTES)
    digest = sha256(content).hexdigest()
    if digest != expected_sha256:
        raise CodedError("checksumMismatch", actual=digest, expected=expected_sha256)
    image = decode_image(content)

    row = Attachment(
        id=attachment_id,
        project_id=project_id,
        object_id=object_id,
        sha256=digest,
        size_bytes=len(content),
        mime_type=image.mime_type,
        uploaded_by_id=uploaded_by_id,
    )
    _lock_attachment_files(session, attachment_id)
    session.exec(insert(Attachment).values(row.model_dump()).on_conflict_do_nothing())
    attachment = session.get_one(Attachment, attachment_id)
    if attachment.project_id != project_id:
        raise NotFoundError("attachment", attachment_id)
    if attachment.sha256 != digest:
        raise CodedError("checksumMismatch", actual=digest, expected=attachment.sha256)

    # The files are written before the caller commits, so that a committed row always has them.
    storage.write_file(attachment.storage_key, content)
    storage.write_file(attachment.thumbnail_storage_key, image.thumbnail)
    return attachment


def delete_orphaned_files(session: Session, storage: MediaStorage, attachment: Attachment) -> None:
    """Delete the files of a deleted `attachment`, unless a device has uploaded it again. Commits."""
    _lock_attachment_files(session, attachment.id)
    if session.get(Attachment, attachment.id) is None:
        storage.delete_file(attachment.storage_key)
        storage.delete_file(attachment.thumbnail_storage_key)
    session.commit()


def find_missing_attachment_ids(session: Session, project_id: str, attachment_ids: list[UUID]) -> list[UUID]:
    """Return the ids that have not been uploaded. Raise if one belongs to another project.

    The uploaded ones stay locked until commit, so that the clean-up job cannot remove them in the meantime.
    """
    if not attachment_ids:
        return []
    statement = select(Attachment.id, Attachment.project_id).where(col(Attachment.id).in_(attachment_ids))
    project_ids = dict(session.exec(statement.with_for_update(read=True, key_share=True)).all())
    for attachment_id, owner_project_id in project_ids.items():
        if owner_project_id != project_id:
            raise NotFoundError("attachment", attachment_id)
    return [attachment_id for attachment_id in attachment_ids if attachment_id not in project_ids]
