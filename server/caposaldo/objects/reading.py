"""Reads objects as JSON that PostgreSQL assembles, which is about ten times faster than rows through pydantic."""

from uuid import UUID

from pydantic_core import to_json
from sqlmodel import Session

from caposaldo.core.database import fetch_encoded_row
from caposaldo.objects.bbox import BoundingBox
from caposaldo.objects.geometry import COORDINATE_DECIMALS
from caposaldo.objects.schemas import ServerObject
from caposaldo.objects.selection import prefer_single_index

# A row of feature_object as a ServerObject. Every text column goes through to_json, which escapes it.
OBJECT_JSON = f"""concat(
    '{{"serverId":"', id, '","layerId":', to_json(layer_id), ',"serverVersion":', version,
    ',"geometry":', ST_AsGeoJSON(geometry, {COORDINATE_DECIMALS}, 0), ',"attributes":', attributes,
    ',"attachmentIds":', to_json(attachment_ids), ',"gpsAccuracyMeters":', coalesce(gps_accuracy_meters::text, 'null'),
    ',"createdBy":', to_json(created_by_name), ',"updatedByName":', to_json(updated_by_name),
    ',"updatedAt":"', to_char(updated_at AT TIME ZONE interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    '","deleted":', deleted::text, '}}'
)"""
_RELATION_JSON = """concat(
    '{"serverId":"', id, '","fromObjectId":"', from_object_id, '","toObjectId":"', to_object_id,
    '","deleted":', deleted::text, '}'
)"""

# One statement reads both tables and the counter, so that the page and its cursor come from one snapshot.
_PAGE = """
WITH page AS (
    SELECT string_agg(document, ',') FILTER (WHERE is_object) AS objects,
        string_agg(document, ',') FILTER (WHERE NOT is_object) AS relations,
        CASE WHEN count(*) = %(limit)s THEN max(change_number) END AS full_page_end
    FROM (
        (SELECT change_number, true AS is_object, {object_json} AS document
            FROM feature_object WHERE {objects} ORDER BY change_number LIMIT %(limit)s)
        UNION ALL
        (SELECT change_number, false, {relation_json}
            FROM relation WHERE {relations} ORDER BY change_number LIMIT %(limit)s)
        ORDER BY change_number LIMIT %(limit)s
    ) AS changes
)
SELECT objects, relations, next_cursor, next_cursor < last_change_number
FROM page, project, coalesce(full_page_end, last_change_number) AS next_cursor
WHERE project.id = %(project_id)s
"""
_PAGE_JSON = b'{"objects":[%b],"relations":[%b],"nextCursor":"%d","hasMore":%b}'
_IS_CHANGED = "project_id = %(project_id)s AND change_number > %(cursor)s"
_IS_IN_BBOX = "ST_Intersects(geometry, ST_MakeEnvelope(%(west)s, %(south)s, %(east)s, %(north)s, 4326))"
_IDS_IN_BBOX = f"SELECT id FROM feature_object WHERE project_id = %(project_id)s AND {_IS_IN_BBOX}"

_PROJECT_PAGE = _PAGE.format(
    objects=_IS_CHANGED, relations=_IS_CHANGED, object_json=OBJECT_JSON, relation_json=_RELATION_JSON
)
_BBOX_PAGE = _PAGE.format(
    objects=f"{_IS_CHANGED} AND {_IS_IN_BBOX}",
    relations=f"{_IS_CHANGED} AND from_object_id IN ({_IDS_IN_BBOX})",
    object_json=OBJECT_JSON,
    relation_json=_RELATION_JSON,
)


def read_object_page(session: Session, project_id: str, cursor: int, limit: int, bbox: BoundingBox | None) -> bytes:
    """Return an ObjectPage with the first `limit` changes after `cursor`, tombstones included.

    With `bbox`, it holds the objects that intersect the box and the relations that start at them.
    """
    parameters = {"project_id": project_id, "cursor": cursor, "limit": limit}
    if bbox is not None:
        prefer_single_index(session)
        parameters |= bbox._asdict()
    statement = _PROJECT_PAGE if bbox is None else _BBOX_PAGE
    objects, relations, next_cursor, has_more = fetch_encoded_row(session, statement, parameters)
    return _PAGE_JSON % (objects or b"", relations or b"", next_cursor, to_json(has_more))


def read_server_object(session: Session, object_id: UUID) -> ServerObject:
    statement = f"SELECT {OBJECT_JSON} FROM feature_object WHERE id = %(id)s"
    (document,) = fetch_encoded_row(session, statement, {"id": object_id})
    return ServerObject.model_validate_json(document)
