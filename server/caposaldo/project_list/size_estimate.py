from sqlmodel import Session

from caposaldo.core.database import fetch_encoded_row
from caposaldo.objects.reading import OBJECT_JSON
from caposaldo.projects.models import Project

SIZE_SAMPLE_COUNT = 100

_AVERAGE_OBJECT_BYTES = f"""
SELECT coalesce(avg(octet_length({OBJECT_JSON})), 0)::integer
FROM generate_series(1, %(last_change_number)s::bigint, %(step)s::bigint) AS sample_number,
LATERAL (
    SELECT * FROM feature_object WHERE project_id = %(project_id)s AND change_number >= sample_number
    ORDER BY change_number LIMIT 1
) AS sample
"""


def estimate_object_bytes(session: Session, project: Project) -> int:
    """Estimate the JSON size of all objects from an evenly spread sample."""
    parameters = {
        "project_id": project.id,
        "last_change_number": project.last_change_number,
        "step": project.last_change_number // SIZE_SAMPLE_COUNT + 1,
    }
    (average_bytes,) = fetch_encoded_row(session, _AVERAGE_OBJECT_BYTES, parameters)
    return project.object_count * int(average_bytes)
