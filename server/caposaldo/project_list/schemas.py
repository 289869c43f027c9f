from datetime import datetime

from caposaldo.core.schemas import CamelModel


class ProjectResponse(CamelModel):
    id: str
    org_id: str
    name: str
    description: str
    extent: tuple[float, float, float, float]
    """West, south, east and north in WGS 84 degrees."""
    updated_at: datetime
    object_count: int
    object_bytes: int
    """Estimated size of all objects as JSON."""
