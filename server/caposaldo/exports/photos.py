from mimetypes import guess_extension
from zipfile import ZipFile

from sqlmodel import Session, col, func, select

from caposaldo.core.errors import InputError
from caposaldo.core.storage import MediaStorage
from caposaldo.exports.tables import ExportTable, build_text_table
from caposaldo.tables import Attachment, FeatureObject, Layer

COLUMN_NAMES = ("layer", "object_id", "photo_id", "path")


def archive_photos(
    session: Session, storage: MediaStorage, layers: list[Layer], archive: ZipFile, table_name: str
) -> tuple[ExportTable, int]:
    """Add the photos of the live objects to `archive`. Return their table, and how many have no file."""
    rows: list[tuple[object, ...]] = []
    uploaded_count = 0
    for layer in layers:
        listed = (
            select(FeatureObject.id, func.unnest(FeatureObject.attachment_ids).label("photo_id"))
            .filter_by(layer_id=layer.id, deleted=False)
            .subquery()
        )
        # An object can list any id, so only a photo of its own project counts.
        is_listed = (col(Attachment.id) == listed.c.photo_id) & (col(Attachment.project_id) == layer.project_id)
        query = select(listed.c.id, listed.c.photo_id, Attachment).select_from(listed).outerjoin(Attachment, is_listed)
        for object_id, photo_id, attachment in session.exec(query):
            path = None
            uploaded_count += attachment is not None
            if attachment and storage.has_file(attachment.storage_key):
                path = f"photos/{layer.key}/{object_id}/{photo_id}{guess_extension(attachment.mime_type)}"
                archive.writestr(path, storage.read_file(attachment.storage_key))
            rows.append((layer.key, str(object_id), str(photo_id), path))
    missing_count = sum(row[-1] is None for row in rows)
    if uploaded_count and missing_count == len(rows):
        raise InputError(f"MEDIA_URL has none of the {uploaded_count} uploaded photos. Set it to the server's value.")
    return build_text_table(table_name, COLUMN_NAMES, rows), missing_count
