from uuid import UUID

from caposaldo.core.schemas import CamelModel


class RelationRequest(CamelModel):
    local_id: UUID
    from_object_id: UUID
    to_object_id: UUID


class RelationResponse(CamelModel):
    local_id: UUID
