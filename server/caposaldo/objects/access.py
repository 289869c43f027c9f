from uuid import UUID

from sqlmodel import Session

from caposaldo.auth.models import User
from caposaldo.core.errors import NotFoundError
from caposaldo.objects.models import FeatureObject
from caposaldo.projects.access import is_project_granted


def find_granted_object(session: Session, user: User, object_id: UUID) -> FeatureObject | None:
    """Return the object or its tombstone, or None if the server lacks it. Raise if its project is not granted."""
    feature_object = session.get(FeatureObject, object_id)
    if feature_object is not None and not is_project_granted(session, user, feature_object.project_id):
        raise NotFoundError("object", object_id)
    return feature_object


def get_granted_object(session: Session, user: User, object_id: UUID) -> FeatureObject:
    feature_object = find_granted_object(session, user, object_id)
    if feature_object is None:
        raise NotFoundError("object", object_id)
    return feature_object
