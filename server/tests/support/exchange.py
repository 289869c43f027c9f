"""Writes sample files, imports and exports them, and reads back what is stored."""

import json

import numpy as np
import pyogrio
import pytest
import shapely
from geoalchemy2.shape import to_shape
from openpyxl import Workbook
from sqlmodel import select

from caposaldo.exports.service import export_objects
from caposaldo.imports.errors import InvalidRowsError
from caposaldo.imports.schemas import ImportOptions
from caposaldo.imports.service import import_objects
from caposaldo.tables import FeatureObject, Project


def ignore_progress(completed_count, total_count):
    pass


def write_text(path, *lines, encoding="utf-8"):
    path.write_text("\n".join(lines) + "\n", encoding=encoding)
    return path


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(path, workbook):
    workbook.save(path)
    return path


def write_dataset(path, wkt_values, columns, crs="EPSG:4326", **options):
    """Write a GeoPackage layer or a Shapefile."""
    geometries = shapely.to_wkb(shapely.from_wkt(wkt_values), flavor="iso")
    arrays = [np.array(values, dtype=object if isinstance(values[0], str) else None) for values in columns.values()]
    pyogrio.raw.write(path, geometries, arrays, list(columns), crs=crs, geometry_type="Unknown", **options)
    return path


def write_geojson(path, *properties, geometry=None):
    geometry = geometry or {"type": "Point", "coordinates": [11.05, 46.05]}
    features = [{"type": "Feature", "properties": values, "geometry": geometry} for values in properties]
    return write_text(path, json.dumps({"type": "FeatureCollection", "features": features}))


def import_file(session, layer, path, **options):
    project = session.get(Project, layer.project_id)
    result = import_objects(session, project, layer, path, ImportOptions(**options), ignore_progress)
    session.commit()
    return result


def find_row_errors(session, layer, path, **options):
    """Return (row number, column, cause) for each error of an import that must fail."""
    with pytest.raises(InvalidRowsError) as raised:
        import_file(session, layer, path, **options)
    return [(error.row_number, error.column, error.cause) for error in raised.value.row_errors]


def export_file(session, layers, path, crs="EPSG:4326"):
    export_objects(session, layers, path, crs, ignore_progress)
    return path


def list_objects(session, layer):
    query = select(FeatureObject).filter_by(layer_id=layer.id, deleted=False).execution_options(populate_existing=True)
    return sorted(session.exec(query), key=lambda stored: (str(stored.attributes.get("code")), stored.change_number))


def list_attributes(session, layer):
    return [stored.attributes for stored in list_objects(session, layer)]


def list_geometries(session, layer):
    return [to_shape(stored.geometry) for stored in list_objects(session, layer)]


def read_dataset_rows(path, layer=None):
    return pyogrio.read_arrow(path, layer=layer, read_geometry=False)[1].to_pylist()
