"""Reads GeoJSON directly. GDAL cannot tell an omitted property from a null one, and retypes mixed columns."""

from pathlib import Path
from typing import Any

from pydantic_core import from_json, to_json

from caposaldo.core.errors import InputError
from caposaldo.imports.readers.selection import TableSelector
from caposaldo.imports.readers.text import decode_text
from caposaldo.imports.table import ABSENT, SourceColumn, SourceTable


def build_feature_table(document: dict[str, Any]) -> SourceTable:
    features = [document] if document["type"] == "Feature" else document["features"]
    properties = [feature.get("properties") or {} for feature in features]
    names = dict.fromkeys(name for values in properties for name in values)
    geometries = [feature.get("geometry") for feature in features]
    return SourceTable(
        columns=[SourceColumn(name, [values.get(name, ABSENT) for values in properties]) for name in names],
        row_numbers=list(range(1, len(features) + 1)),
        geometry_column=SourceColumn("geometry", [to_json(item) if item else None for item in geometries]),
        geometry_encoding="geojson",
        crs=document["crs"]["properties"]["name"] if document.get("crs") else None,
    )


def read_geojson(path: Path, _selector: TableSelector) -> SourceTable:
    try:
        return build_feature_table(from_json(decode_text(path.read_bytes())))
    except ValueError as error:
        raise InputError(f"{path.name} is not valid JSON: {error}.") from None
    except (AttributeError, KeyError, TypeError):
        raise InputError(f"{path.name} is not a GeoJSON FeatureCollection.") from None
