"""Reads a layer's objects as GeoJSON text, which PostgreSQL assembles."""

from dataclasses import dataclass, replace
from uuid import UUID

from psycopg import sql
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.core.errors import NotFoundError
from caposaldo.core.limits import MAX_PAGE_SIZE
from caposaldo.exports.columns import Column, build_columns, build_unique_name
from caposaldo.objects.selection import build_layer_condition, count_objects
from caposaldo.ogc.schemas import ItemsQuery, split_bbox
from caposaldo.projects.models import Layer

FEATURES_QUERY = sql.SQL("""
    SELECT page.id::text, concat(
        '{{"type":"Feature","id":"', page.id, '","geometry":', ST_AsGeoJSON(page.geometry, 9, 0),
        ',"properties":', row_to_json(_properties), '}}'
    )
    FROM (SELECT * FROM feature_object WHERE {condition} ORDER BY id LIMIT {limit}) AS page,
        LATERAL (SELECT {properties}) AS _properties
    ORDER BY page.id
""")


@dataclass(frozen=True)
class FeaturePage:
    features: list[str]
    matched_count: int | None
    next_after: str | None


def build_property_columns(layer: Layer) -> list[Column]:
    """Clients show a feature's id as the column `id`, so a field with that key is published as `id_field`."""
    columns = build_columns([field for field in layer.fields if not field.archived])
    id_name = build_unique_name("id_field", [column.name for column in columns])
    return [replace(column, name=id_name) if column.name.casefold() == "id" else column for column in columns]


def build_property(column: Column) -> sql.Composed:
    # QGIS takes a column's type from the first features. Writing 3 as 3.0 keeps it from choosing integer.
    template = sql.SQL("({})::text::numeric + 0.0 AS {}" if column.type == "number" else "{} AS {}")
    return template.format(column.expression, sql.Identifier(column.name))


def build_bbox_condition(layer: Layer, bbox: str | None) -> sql.Composed:
    condition = build_layer_condition(layer)
    if bbox is None:
        return condition
    west, south, east, north = split_bbox(bbox)
    # A box whose west exceeds its east crosses the antimeridian.
    ranges = [(west, east)] if west <= east else [(west, 180), (-180, east)]
    intersects = sql.SQL("ST_Intersects(geometry, ST_MakeEnvelope({}, {}, {}, {}, 4326))")
    tests = [intersects.format(start, south, end, north) for start, end in ranges]
    return condition + sql.SQL(" AND ({})").format(sql.SQL(" OR ").join(tests))


def select_features(session: Session, layer: Layer, condition: sql.Composed, limit: int) -> list[tuple[str, str]]:
    properties = sql.SQL(", ").join(map(build_property, build_property_columns(layer)))
    query = FEATURES_QUERY.format(properties=properties, condition=condition, limit=limit)
    return get_driver_connection(session).execute(query, prepare=False).fetchall()


def read_feature_page(session: Session, layer: Layer, query: ItemsQuery) -> FeaturePage:
    """Page by id, so that a client sees each object once even if others change between its requests."""
    limit = min(query.limit, MAX_PAGE_SIZE)
    condition = build_bbox_condition(layer, query.bbox)
    page_condition = condition + sql.SQL(" AND id > {}").format(query.after) if query.after else condition
    rows = select_features(session, layer, page_condition, limit + 1)
    has_more = len(rows) > limit

    matched_count = None
    if query.after is None:
        matched_count = count_objects(session, condition) if has_more else len(rows)
    return FeaturePage(
        [feature for _, feature in rows[:limit]], matched_count, rows[limit - 1][0] if has_more else None
    )


def read_feature(session: Session, layer: Layer, feature_id: str) -> str:
    try:
        condition = build_layer_condition(layer) + sql.SQL(" AND id = {}").format(UUID(feature_id))
    except ValueError:
        raise NotFoundError("feature", feature_id) from None
    rows = select_features(session, layer, condition, limit=1)
    if not rows:
        raise NotFoundError("feature", feature_id)
    return rows[0][1]
