"""The definition of a layer's attribute field, as stored and as served."""

from typing import Literal

from caposaldo.core.schemas import CamelModel

FieldType = Literal["text", "number", "integer", "date", "boolean", "choice"]
AttributeValue = str | bool | int | float | None
Attributes = dict[str, AttributeValue]


class LocalizedText(CamelModel):
    it: str
    en: str


class FieldDefinition(CamelModel):
    key: str
    label: LocalizedText
    type: FieldType
    required: bool = False
    options: list[str] | None = None
    option_labels: dict[str, LocalizedText] | None = None
    min: int | float | None = None
    max: int | float | None = None
    max_length: int | None = None
    default: AttributeValue = None
    """The initial value in a new object's form. A date field also accepts "today"."""
    default_to_last_value: bool = False
    archived: bool = False
    """The office removed the field. Its values are kept, and only their type is validated."""
