from collections.abc import Sequence

from caposaldo.core.errors import CodedError
from caposaldo.objects.attributes import find_attribute_errors
from caposaldo.objects.geometry import Geometries, find_geometry_errors
from caposaldo.projects.fields import Attributes
from caposaldo.projects.models import Layer


def find_object_errors(
    layer: Layer, geometries: Geometries, attribute_rows: Sequence[Attributes]
) -> dict[int, list[CodedError]]:
    """Return the errors of each invalid object, by index. An attribute error has the param `field`."""
    errors = {index: [error] for index, error in find_geometry_errors(geometries, layer.geometry_type).items()}
    fields_by_key = {field.key: field for field in layer.fields}
    for index, attributes in enumerate(attribute_rows):
        if attribute_errors := find_attribute_errors(fields_by_key, attributes):
            errors.setdefault(index, []).extend(attribute_errors)
    return errors
