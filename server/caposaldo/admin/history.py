"""An object's versions, and the restoration of an earlier one."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from uuid import UUID

from sqlmodel import Session, col, select

from caposaldo.admin.changes import describe_differences
from caposaldo.core.errors import InputError
from caposaldo.objects.models import FeatureObject, ObjectRevision
from caposaldo.objects.writing import Author, build_object_write, write_object
from caposaldo.projects.models import Layer, Project

ObjectVersion = FeatureObject | ObjectRevision

_RESTORE_AUTHOR = Author(name="Office")
_MAX_LISTED_MATCH_COUNT = 5


@dataclass(frozen=True)
class HistoryEntry:
    version: int
    updated_at: datetime
    author_name: str
    changes: list[str]


def find_object(session: Session, project: Project, reference: str) -> FeatureObject:
    """Find a live or deleted object by its id, or by the value of its layer's title field."""
    try:
        condition = col(FeatureObject.id) == UUID(reference)
    except ValueError:
        condition = col(FeatureObject.attributes).op("->>")(col(Layer.title_field)) == reference
    query = select(FeatureObject).join(Layer).where(FeatureObject.project_id == project.id, condition)
    matches = session.exec(query.limit(_MAX_LISTED_MATCH_COUNT)).all()
    if not matches:
        raise InputError(f"project {project.id} has no object with id or title {reference!r}")
    if len(matches) > 1:
        ids = ", ".join(str(match.id) for match in matches)
        raise InputError(f"several objects have the title {reference!r}; give an id, such as: {ids}")
    return matches[0]


def list_deleted_objects(session: Session, project: Project) -> Sequence[tuple[FeatureObject, Layer]]:
    query = (
        select(FeatureObject, Layer).join(Layer).where(FeatureObject.project_id == project.id, FeatureObject.deleted)
    )
    return session.exec(query.order_by(col(FeatureObject.change_number).desc())).all()


def list_history(session: Session, feature_object: FeatureObject) -> list[HistoryEntry]:
    """Return one entry per version, oldest first."""
    versions = _list_versions(session, feature_object)
    changes = [["created"], *(_describe_changes(old, new) for old, new in pairwise(versions))]
    return [
        HistoryEntry(content.version, content.updated_at, content.updated_by_name, descriptions)
        for content, descriptions in zip(versions, changes, strict=True)
    ]


def restore_object(session: Session, feature_object: FeatureObject, version: int | None) -> int:
    """Save the content of `version`, or of a tombstone, as a new version, and return its number.

    The content is not validated again: it was valid when it was saved, and a later schema must not block the undo.
    """
    if not feature_object.deleted and version in (None, feature_object.version):
        raise InputError(
            f"object {feature_object.id} is not deleted; give an earlier --version from `caposaldo object history`"
        )
    contents = {content.version: content for content in _list_versions(session, feature_object)}
    content = feature_object if version is None else contents.get(version)
    if content is None:
        raise InputError(f"object {feature_object.id} has no version {version}; see `caposaldo object history`")
    base_version = feature_object.version
    layer = session.get_one(Layer, feature_object.layer_id)
    write_object(session, layer, build_object_write(content, feature_object.id, base_version), _RESTORE_AUTHOR)
    return base_version + 1


def _list_versions(session: Session, feature_object: FeatureObject) -> list[ObjectVersion]:
    query = select(ObjectRevision).where(ObjectRevision.object_id == feature_object.id)
    return [*session.exec(query.order_by(col(ObjectRevision.version))), feature_object]


def _describe_changes(old: ObjectVersion, new: ObjectVersion) -> list[str]:
    if new.deleted:
        return ["deleted"]
    descriptions = ["restored"] if old.deleted else []
    descriptions += describe_differences(old.attributes, new.attributes)
    if old.geometry != new.geometry:
        descriptions.append("geometry changed")
    if old.attachment_ids != new.attachment_ids:
        descriptions.append(f"photos changed, now {len(new.attachment_ids)}")
    return descriptions
