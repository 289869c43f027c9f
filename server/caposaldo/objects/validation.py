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
    for index, error in find_attribute_errors(layer.fields, attribute_rows):
        errors.setdefault(index, []).append(error)
    return errors
