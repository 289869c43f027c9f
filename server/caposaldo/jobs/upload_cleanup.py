"""Removes photos that were uploaded but never attached to an object."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import exists, func, text, union_all
from sqlmodel import Session, col, select

from caposaldo.attachments.models import Attachment
from caposaldo.core.database import get_current_time
from caposaldo.core.storage import MediaStorage
from caposaldo.objects.models import FeatureObject, ObjectRevision

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=30)


def remove_unreferenced_uploads(session: Session, storage: MediaStorage) -> None:
    """Delete the old uploads that no version of any object lists. Commits."""
    if not _list_expired_uploads(session):
        return
    # Object writes wait until the commit, so none can start to reference an upload that is being deleted.
    session.connection().execute(text("SET LOCAL lock_timeout = '2s'; LOCK TABLE feature_object IN SHARE MODE"))
    attachments = _list_expired_uploads(session)
    for attachment in attachments:
        session.delete(attachment)
    session.commit()
    # The rows go first: a device uploads a photo again only if its row is missing.
    for attachment in attachments:
        storage.delete_file(attachment.storage_key)
        storage.delete_file(attachment.thumbnail_storage_key)


def _list_expired_uploads(session: Session) -> Sequence[Attachment]:
    references = union_all(
        select(func.unnest(FeatureObject.attachment_ids).label("id")),
        select(func.unnest(ObjectRevision.attachment_ids).label("id")),
    ).subquery()
    is_old = col(Attachment.created_at) < get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    return session.exec(select(Attachment).where(is_old, ~exists().where(references.c.id == Attachment.id))).all()
