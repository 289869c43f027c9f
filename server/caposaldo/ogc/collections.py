"""Describes a layer as a collection: its extent, its links and the types of its fields."""

from typing import Any

from psycopg import sql
from sqlmodel import Session

from caposaldo.core.database import get_driver_connection
from caposaldo.exports.columns import Column, ColumnType
from caposaldo.objects.selection import build_layer_condition, count_objects
from caposaldo.ogc.features import build_property_columns
from caposaldo.ogc.schemas import OgcCollection, OgcExtent, OgcLink, OgcSpatialExtent
from caposaldo.projects.models import Layer, Project

JSON_TYPE = "application/json"
GEOJSON_TYPE = "application/geo+json"
SCHEMA_TYPE = "application/schema+json"
MAX_INT32 = 2**31 - 1
JSON_SCHEMA_TYPES: dict[ColumnType, dict[str, str]] = {
    "text": {"type": "string"},
    "choice": {"type": "string"},
    "number": {"type": "number"},
    "integer": {"type": "integer"},
    "boolean": {"type": "boolean"},
    "date": {"type": "string", "format": "date"},
    "timestamp": {"type": "string", "format": "date-time"},
}
EXTENT_QUERY = sql.SQL("""
    SELECT ST_XMin(box), ST_YMin(box), ST_XMax(box), ST_YMax(box)
    FROM (SELECT ST_Extent(geometry) AS box FROM feature_object WHERE {}) AS extent
""")


def describe_collection(session: Session, project: Project, layer: Layer, root_url: str) -> OgcCollection:
    [bounds] = get_driver_connection(session).execute(EXTENT_QUERY.format(build_layer_condition(layer)))
    url = f"{root_url}/collections/{layer.key}"
    return OgcCollection(
        id=layer.key,
        title=layer.name,
        extent=OgcExtent(spatial=OgcSpatialExtent(bbox=[project.extent if bounds[0] is None else list(bounds)])),
        links=[
            OgcLink(href=url, rel="self", type=JSON_TYPE),
            OgcLink(href=f"{url}/items", rel="items", type=GEOJSON_TYPE),
            OgcLink(href=f"{url}/schema", rel="describedby", type=SCHEMA_TYPE),
            # GDAL 3.6 knows only this spelling from a draft of the standard.
            OgcLink(href=f"{url}/schema", rel="describedBy", type=SCHEMA_TYPE),
        ],
    )


def get_published_type(session: Session, layer: Layer, column: Column) -> ColumnType:
    """GDAL gives a JSON Schema integer 32 bits and clamps larger values. A number holds them exactly."""
    if column.type != "integer":
        return column.type
    is_large = sql.SQL(" AND abs({}) > {}").format(column.expression, MAX_INT32)
    return "number" if count_objects(session, build_layer_condition(layer) + is_large) else "integer"


def build_feature_schema(session: Session, layer: Layer) -> dict[str, Any]:
    """Return the JSON Schema of one feature. GDAL reads only a plain `type`, so null is stated as in OpenAPI."""
    properties = {
        column.name: JSON_SCHEMA_TYPES[get_published_type(session, layer, column)] | {"nullable": True}
        for column in build_property_columns(layer)
    }
    return {
        "$schema": "http://json-schema.org/draft-07/schema#",
        "title": layer.name,
        "type": "object",
        "properties": {
            "id": {"type": "string"},
            "geometry": {"type": "object"},
            "properties": {"type": "object", "properties": properties},
        },
    }
