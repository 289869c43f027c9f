from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import CodedError, NotFoundError
from caposaldo.objects.models import FeatureObject
from caposaldo.projects.models import Layer, Project
from caposaldo.relations.models import Relation

_LIVE_RELATIONS = """
SELECT DISTINCT ON (least(source.id, target.id), greatest(source.id, target.id)) relation.id, source.id, target.id
FROM relation
JOIN feature_object source ON source.id = from_object_id AND NOT source.deleted
JOIN feature_object target ON target.id = to_object_id AND NOT target.deleted
WHERE relation.project_id = %s AND NOT relation.deleted
ORDER BY least(source.id, target.id), greatest(source.id, target.id), relation.change_number
"""


def lock_relation(session: Session, relation_id: UUID) -> Relation:
    """Return the locked row of `relation_id`. An unknown id gets a row without a project and without ends."""
    session.exec(insert(Relation).values(id=relation_id, deleted=False).on_conflict_do_nothing())
    return session.get_one(Relation, relation_id, with_for_update=True, populate_existing=True)


def create_relation(session: Session, relation_id: UUID, source: FeatureObject, target: FeatureObject) -> None:
    """Store a relation, even for a linked pair or a deleted end. A known id is left as it is, deleted or not."""
    relation = lock_relation(session, relation_id)
    if relation.project_id == source.project_id:
        return
    if relation.project_id is not None:
        raise NotFoundError("relation", relation_id)
    if source.id == target.id:
        raise CodedError("selfRelation", objectId=str(source.id))
    if target.layer_id not in session.get_one(Layer, source.layer_id).relation_targets:
        raise CodedError("relationNotAllowed", fromLayerId=source.layer_id, toLayerId=target.layer_id)
    relation.change_number = _allocate_change_number(session, source.project_id)
    relation.project_id = source.project_id
    relation.from_object_id = source.id
    relation.to_object_id = target.id
    session.flush()


def delete_relation(session: Session, relation: Relation) -> None:
    """Mark a row from `lock_relation` as deleted."""
    if relation.project_id is not None and not relation.deleted:
        relation.change_number = _allocate_change_number(session, relation.project_id)
    relation.deleted = True
    session.flush()


def list_live_relations(session: Session, project_id: str) -> list[tuple[UUID, UUID, UUID]]:
    """Return (id, from_object_id, to_object_id), once for each linked pair of live objects."""
    return get_driver_connection(session).execute(_LIVE_RELATIONS, [project_id]).fetchall()


def _allocate_change_number(session: Session, project_id: str) -> int:
    """Increment the project's change counter, which stays locked until commit."""
    statement = (
        update(Project)
        .where(col(Project.id) == project_id)
        .values(last_change_number=Project.last_change_number + 1)
        .returning(col(Project.last_change_number))
    )
    return int(session.exec(statement).scalar_one())
