"""Reads a layer's objects as GeoJSON text, which PostgreSQL assembles."""

from dataclasses import dataclass, replace
from typing import NamedTuple
from uuid import UUID

from psycopg import sql
from sqlmodel import Session

from caposaldo.core.database import fetch_encoded_row, get_driver_connection
from caposaldo.core.errors import NotFoundError
from caposaldo.core.limits import MAX_PAGE_SIZE
from caposaldo.exports.columns import Column, build_columns, build_unique_name
from caposaldo.objects.selection import build_layer_condition, count_objects, prefer_single_index
from caposaldo.ogc.schemas import ItemsQuery, split_bbox
from caposaldo.projects.models import Layer

# One value crosses the driver several times faster than a row for each feature.
FEATURES_QUERY = sql.SQL("""
    SELECT coalesce(string_agg(concat(
        '{{"type":"Feature","id":"', page.id, '","geometry":', ST_AsGeoJSON(page.geometry, 9, 0),
        ',"properties":', row_to_json(_properties), '}}'
    ), ','), ''), count(*), (array_agg(page.id))[count(*)]
    FROM (SELECT * FROM feature_object WHERE {condition} ORDER BY id LIMIT {limit}) AS page,
        LATERAL (SELECT {properties}) AS _properties
""")


class Features(NamedTuple):
    json: bytes
    """GeoJSON features, separated by commas."""
    returned_count: int
    last_id: UUID | None


@dataclass(frozen=True)
class FeaturePage:
    features: Features
    matched_count: int | None
    has_more: bool


def build_property_columns(layer: Layer) -> list[Column]:
    """Clients show a feature's id as the column `id`, so a field with that key is published as `id_field`."""
    columns = build_columns([field for field in layer.fields if not field.archived])
    id_name = build_unique_name("id_field", [column.name for column in columns])
    return [replace(column, name=id_name) if column.name.casefold() == "id" else column for column in columns]


def build_property(column: Column) -> sql.Composed:
    # QGIS takes a column's type from the first features. Writing 3 as 3.0 keeps it from choosing integer.
    template = sql.SQL("{} + 0.0 AS {}" if column.type == "number" else "{} AS {}")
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


def restrict_to_later_ids(condition: sql.Composed, after: UUID | None) -> sql.Composed:
    return condition + sql.SQL(" AND id > {}").format(after) if after else condition


def select_features(session: Session, layer: Layer, condition: sql.Composed, limit: int) -> Features:
    properties = sql.SQL(", ").join(map(build_property, build_property_columns(layer)))
    query = FEATURES_QUERY.format(properties=properties, condition=condition, limit=limit)
    return Features(*fetch_encoded_row(session, query))


def has_features(session: Session, condition: sql.Composed) -> bool:
    query = sql.SQL("SELECT id FROM feature_object WHERE {} ORDER BY id LIMIT 1").format(condition)
    return get_driver_connection(session).execute(query, prepare=False).fetchone() is not None


def read_feature_page(session: Session, layer: Layer, query: ItemsQuery) -> FeaturePage:
    """Page by id, so that a client sees each object once even if others change between its requests."""
    limit = min(query.limit, MAX_PAGE_SIZE)
    if query.bbox:
        prefer_single_index(session)
    condition = build_bbox_condition(layer, query.bbox)
    features = select_features(session, layer, restrict_to_later_ids(condition, query.after), limit)
    is_full = features.returned_count == limit
    has_more = is_full and has_features(session, restrict_to_later_ids(condition, features.last_id))

    matched_count = None
    if query.after is None:
        matched_count = count_objects(session, condition) if has_more else features.returned_count
    return FeaturePage(features, matched_count, has_more)


def read_feature(session: Session, layer: Layer, feature_id: str) -> bytes:
    try:
        condition = build_layer_condition(layer) + sql.SQL(" AND id = {}").format(UUID(feature_id))
    except ValueError:
        raise NotFoundError("feature", feature_id) from None
    features = select_features(session, layer, condition, limit=1)
    if features.returned_count == 0:
        raise NotFoundError("feature", feature_id)
    return features.json
