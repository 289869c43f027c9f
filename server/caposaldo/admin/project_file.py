"""The project file: its content, its rules and its error messages."""

from pathlib import Path
from typing import Annotated, Any, Self

from pydantic import AfterValidator, Field, ValidationError, model_validator
from pydantic_core import ErrorDetails

from caposaldo.admin.field_schemas import FieldEntry, FileModel, Name
from caposaldo.admin.values import check_unique, parse_email, parse_id
from caposaldo.admin.yaml_reader import read_yaml
from caposaldo.core.errors import InputError
from caposaldo.projects.models import GeometryType, LayerColor

Id = Annotated[str, AfterValidator(parse_id)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
# Web Mercator, which the map tiles use, ends at 85.05 degrees.
Latitude = Annotated[float, Field(ge=-85, le=85)]

_MAX_REPORTED_ERROR_COUNT = 5


class LayerEntry(FileModel):
    key: Id
    name: Name
    geometry_type: GeometryType
    color: LayerColor
    title_field: str | None = None
    relation_targets: list[str] = Field(default_factory=list)
    fields: list[FieldEntry]

    @model_validator(mode="after")
    def _check_references(self) -> Self:
        field_keys = [field.key for field in self.fields]
        check_unique("field key", field_keys)
        check_unique("relation target", self.relation_targets)
        if self.title_field is not None and self.title_field not in field_keys:
            raise ValueError(f"titleField {self.title_field} is not one of the layer's fields")
        return self


class ProjectFile(FileModel):
    id: Id
    organization: Id
    name: Name
    description: str | None = None
    extent: tuple[Longitude, Latitude, Longitude, Latitude]
    members: list[Annotated[str, AfterValidator(parse_email)]] | None = None
    layers: list[LayerEntry] = Field(min_length=1)

    @model_validator(mode="after")
    def _check_references(self) -> Self:
        west, south, east, north = self.extent
        if west >= east or south >= north:
            raise ValueError(f"extent {list(self.extent)} must be [west, south, east, north]")
        layer_keys = [layer.key for layer in self.layers]
        check_unique("layer key", layer_keys)
        for layer in self.layers:
            for target in layer.relation_targets:
                if target not in layer_keys:
                    raise ValueError(f"layers[{layer.key}].relationTargets: {target} is not one of the file's layers")
        return self


def read_project_file(path: Path) -> ProjectFile:
    document = read_yaml(path)
    try:
        return ProjectFile.model_validate(document)
    except ValidationError as error:
        problems = [_describe_error(details, document) for details in error.errors()]
    if len(problems) > _MAX_REPORTED_ERROR_COUNT:
        problems[_MAX_REPORTED_ERROR_COUNT:] = [f"and {len(problems) - _MAX_REPORTED_ERROR_COUNT} more"]
    raise InputError(f"{path}: {'; '.join(problems)}")


def _describe_error(details: ErrorDetails, document: object) -> str:
    match details["type"]:
        case "value_error":
            message = str(details["ctx"]["error"])
        case "missing":
            message = "is missing"
        case "extra_forbidden":
            message = "is not a known property"
        case "model_type":
            message = "must be a mapping of `property: value` pairs"
        case _ if details["input"] is None:
            message = "has no value"
        case _:
            value = f", not {details['input']!r}" if isinstance(details["input"], str) else ""
            message = details["msg"].removeprefix("Input ") + value
    location = _describe_location(details["loc"], document)
    return f"{location}: {message}" if location else message


def _describe_location(location: tuple[int | str, ...], node: Any) -> str:
    """Name a list item by its key, or else by its 1-based position: `layers[idranti].fields[2].label`."""
    description = ""
    for step in location:
        if isinstance(step, int):
            node = node[step] if isinstance(node, list) and step < len(node) else None
            key = node.get("key") if isinstance(node, dict) else None
            description += f"[{key or step + 1}]"
        else:
            node = node.get(step) if isinstance(node, dict) else None
            description += f".{step}"
    return description.removeprefix(".")
