from uuid import UUID

from fastapi import APIRouter

from caposaldo.auth.dependencies import CurrentUser
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.errors import NotFoundError
from caposaldo.objects.access import get_granted_object
from caposaldo.projects.access import is_project_granted
from caposaldo.relations import service
from caposaldo.relations.schemas import RelationRequest, RelationResponse

router = APIRouter(prefix="/sync/relations", tags=["relations"])


@router.post("")
def push_relation(body: RelationRequest, user: CurrentUser, session: SessionDep) -> RelationResponse:
    """Links two objects. Answers 404 until the server has both."""
    source = get_granted_object(session, user, body.from_object_id)
    target = get_granted_object(session, user, body.to_object_id)
    service.create_relation(session, body.local_id, source, target)
    session.commit()
    return RelationResponse(local_id=body.local_id)


@router.delete("/{relation_id}")
def delete_relation(relation_id: UUID, user: CurrentUser, session: SessionDep) -> RelationResponse:
    """Deletes a relation id permanently, even one whose creation has not arrived yet."""
    relation = service.lock_relation(session, relation_id)
    if relation.project_id is not None and not is_project_granted(session, user, relation.project_id):
        raise NotFoundError("relation", relation_id)
    service.delete_relation(session, relation)
    session.commit()
    return RelationResponse(local_id=relation_id)
