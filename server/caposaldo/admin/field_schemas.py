"""A field as the project file defines it."""

import re
from typing import Annotated, Self

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    FiniteFloat,
    PositiveInt,
    TypeAdapter,
    ValidationError,
    model_validator,
)
from pydantic.alias_generators import to_camel

from caposaldo.admin.values import check_unique, parse_name
from caposaldo.objects.attributes import find_value_error
from caposaldo.projects.fields import AttributeValue, FieldDefinition, FieldType

Name = Annotated[str, AfterValidator(parse_name)]
Number = Annotated[FiniteFloat, AfterValidator(lambda number: int(number) if number.is_integer() else number)]

_KEY_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9_]{0,62}")
_DEFAULT_ADAPTERS: dict[FieldType, TypeAdapter[AttributeValue]] = {
    "number": TypeAdapter(Number),
    "integer": TypeAdapter(int),
    "boolean": TypeAdapter(bool),
}
_FIELD_TYPES_BY_PROPERTY = {
    "options": ("choice",),
    "option_labels": ("choice",),
    "min": ("number", "integer"),
    "max": ("number", "integer"),
    "max_length": ("text",),
}


class FileModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class LabelEntry(FileModel):
    it: Name
    en: Name


class FieldEntry(FileModel):
    key: str
    label: LabelEntry
    type: FieldType
    required: bool = False
    options: Annotated[list[Name], Field(min_length=1)] | None = None
    option_labels: dict[Name, LabelEntry] | None = None
    min: Number | None = None
    max: Number | None = None
    max_length: PositiveInt | None = None
    default: str | None = None
    default_to_last_value: bool = False

    def build_definition(self) -> FieldDefinition:
        return FieldDefinition.model_validate(self.model_dump() | {"default": self._parse_default()})

    @model_validator(mode="after")
    def _check_properties(self) -> Self:
        if not _KEY_PATTERN.fullmatch(self.key):
            raise ValueError("key must be 1 to 63 unaccented letters, digits or _, and start with a letter")
        for name, field_types in _FIELD_TYPES_BY_PROPERTY.items():
            if getattr(self, name) is not None and self.type not in field_types:
                raise ValueError(f"{to_camel(name)} does not apply to type {self.type}")
        if self.min is not None and self.max is not None and self.min > self.max:
            raise ValueError(f"min {self.min} exceeds max {self.max}")
        return self

    @model_validator(mode="after")
    def _check_options(self) -> Self:
        if self.type == "choice" and self.options is None:
            raise ValueError("type choice needs options")
        check_unique("option", self.options or [])
        for option in self.option_labels or {}:
            if option not in (self.options or []):
                raise ValueError(f"optionLabels has {option}, which is not in options")
        return self

    @model_validator(mode="after")
    def _check_default(self) -> Self:
        definition = self.build_definition()
        if definition.default is None or (self.type == "date" and definition.default == "today"):
            return self
        if error := find_value_error(definition, definition.default):
            raise ValueError(f"invalid default: {error.reason}")
        return self

    def _parse_default(self) -> AttributeValue:
        if self.default is None or self.type not in _DEFAULT_ADAPTERS:
            return self.default
        try:
            return _DEFAULT_ADAPTERS[self.type].validate_python(self.default)
        except ValidationError:
            raise ValueError(f"default {self.default!r} is not of type {self.type}") from None
