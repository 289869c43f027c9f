"""Removes photos that were uploaded but never attached to an object."""

from datetime import timedelta

from sqlalchemy import exists, func, union_all
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from caposaldo.attachments.models import Attachment
from caposaldo.attachments.service import delete_orphaned_files
from caposaldo.core.database import get_current_time
from caposaldo.core.storage import MediaStorage
from caposaldo.objects.models import FeatureObject, ObjectRevision

UNREFERENCED_UPLOAD_LIFETIME = timedelta(days=30)
_MAX_DELETIONS_PER_RUN = 10_000


def remove_unreferenced_uploads(session: Session, storage: MediaStorage) -> None:
    """Delete the old uploads that no version of any object lists. Commits."""
    query = _build_expired_upload_query()
    # An object write locks the uploads that it lists. The second query sees the writes that committed meanwhile.
    candidates = session.exec(query.limit(_MAX_DELETIONS_PER_RUN).with_for_update(of=Attachment, skip_locked=True))
    locked_ids = [attachment.id for attachment in candidates]
    attachments = session.exec(query.where(col(Attachment.id).in_(locked_ids))).all()
    for attachment in attachments:
        session.delete(attachment)
    session.commit()
    # The rows go first: a device uploads a photo again only if its row is missing.
    for attachment in attachments:
        delete_orphaned_files(session, storage, attachment)


def _build_expired_upload_query() -> SelectOfScalar[Attachment]:
    references = union_all(
        select(func.unnest(FeatureObject.attachment_ids).label("id")),
        select(func.unnest(ObjectRevision.attachment_ids).label("id")),
    ).subquery()
    is_old = col(Attachment.created_at) < get_current_time() - UNREFERENCED_UPLOAD_LIFETIME
    return select(Attachment).where(is_old, ~exists().where(references.c.id == Attachment.id))
