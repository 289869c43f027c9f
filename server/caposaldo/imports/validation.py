from collections.abc import Sequence

import numpy as np
import shapely

from caposaldo.imports.records import Records
from caposaldo.objects.projection import GeometryArray
from caposaldo.objects.validation import find_object_errors
from caposaldo.projects.fields import Attributes
from caposaldo.projects.models import Layer


def add_validation_errors(
    records: Records, layer: Layer, geometries: GeometryArray, attribute_rows: Sequence[Attributes]
) -> None:
    """Add to the table each object rule that a row breaks, unless the same cell already has an error."""
    table = records.table
    position_name = records.position_columns.name
    reported_cells = {(error.row_number, error.column) for error in table.row_errors}
    coordinate_names = {column.name for column in records.position_columns.coordinates}
    reported_cells |= {(row_number, position_name) for row_number, name in reported_cells if name in coordinate_names}

    is_missing = shapely.is_missing(geometries)
    # A missing geometry is validated as an empty point, which no layer accepts.
    geometries = np.where(is_missing, np.array(shapely.Point()), geometries)
    for index, errors in find_object_errors(layer, geometries, attribute_rows).items():
        for error in errors:
            key = error.params.get("field")
            if key is None:
                column_name, cause = position_name, "the position is missing" if is_missing[index] else error.reason
            else:
                column = records.field_columns.get(str(key))
                column_name, cause = column.name if column else str(key), error.reason
            if (table.row_numbers[index], column_name) not in reported_cells:
                table.add_error(index, column_name, cause)
