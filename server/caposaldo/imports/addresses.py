"""Imports the addresses that a project's search finds."""

from pathlib import Path

import shapely
from sqlmodel import Session

from caposaldo.imports.errors import InvalidRowsError
from caposaldo.imports.records import read_records
from caposaldo.imports.schemas import ImportOptions, ImportResult
from caposaldo.imports.validation import add_validation_errors
from caposaldo.projects.fields import FieldDefinition, LocalizedText
from caposaldo.search.service import AddressRecord, replace_addresses
from caposaldo.tables import Layer, Project

ADDRESS_FIELDS = [
    FieldDefinition(key="street", label=LocalizedText(it="Via", en="Street"), type="text", required=True),
    FieldDefinition(key="number", label=LocalizedText(it="Civico", en="House number"), type="text"),
    FieldDefinition(key="city", label=LocalizedText(it="Comune", en="Town"), type="text"),
]


def import_addresses(session: Session, project: Project, path: Path, options: ImportOptions) -> ImportResult:
    """Replace the project's addresses with those in the file. Does not commit."""
    records = read_records(path, ADDRESS_FIELDS, ("addresses", "indirizzi", "civici"), project.extent, options)
    records.require_positions()
    records.require_geometry_type("point")
    records.require_columns(["street"])
    # An address follows the rules of an object in a point layer. This layer is never stored.
    layer = Layer(
        id="", project_id=project.id, key="", name="", color="red", geometry_type="point", fields=ADDRESS_FIELDS
    )
    add_validation_errors(records, layer, records.geometries, records.attributes)
    if records.table.row_errors:
        raise InvalidRowsError(records.table.row_errors)

    addresses = [
        AddressRecord(str(row["street"]), str(row.get("number") or ""), str(row.get("city") or ""), longitude, latitude)
        for row, (longitude, latitude) in zip(
            records.attributes, shapely.get_coordinates(records.geometries).tolist(), strict=True
        )
    ]
    if not options.dry_run:
        replace_addresses(session, project.id, addresses)
    return ImportResult(created_count=len(addresses), notices=records.table.notices)
