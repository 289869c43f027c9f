"""Makes one stored layer match its entry in the project file."""

from pydantic.alias_generators import to_camel

from caposaldo.admin.changes import Change, describe_differences
from caposaldo.admin.project_file import LayerEntry
from caposaldo.admin.values import check_unique
from caposaldo.core.errors import InputError
from caposaldo.projects.fields import FieldDefinition
from caposaldo.projects.models import Layer, build_layer_id

_APPEARANCE_PROPERTIES = ("name", "color", "title_field", "position")


def build_layer(project_id: str, entry: LayerEntry, position: int) -> Layer:
    return Layer(
        id=build_layer_id(project_id, entry.key),
        project_id=project_id,
        key=entry.key,
        name=entry.name,
        geometry_type=entry.geometry_type,
        color=entry.color,
        title_field=entry.title_field,
        fields=[field.build_definition() for field in entry.fields],
        relation_targets=[build_layer_id(project_id, key) for key in entry.relation_targets],
        position=position,
    )


def update_layer(layer: Layer, requested: Layer, archived_layer_ids: set[str]) -> list[Change]:
    """Copy `requested` into `layer`, and increment the version if the schema changes."""
    subject = f"layer {layer.key}"
    if requested.geometry_type != layer.geometry_type:
        raise InputError(
            f"geometryType of {subject} cannot change from {layer.geometry_type} to {requested.geometry_type}; "
            "add a layer with a new key"
        )
    descriptions = describe_differences(_get_appearance(layer), _get_appearance(requested))
    changes = [Change(subject, description) for description in descriptions]
    for name in _APPEARANCE_PROPERTIES:
        setattr(layer, name, getattr(requested, name))

    # An archived layer stays a target, so that the links pending on phones are accepted.
    targets = requested.relation_targets + [target for target in layer.relation_targets if target in archived_layer_ids]
    fields = _merge_fields(layer, requested.fields)
    schema_changes = [Change(subject, "restored")] if layer.archived else []
    schema_changes += _describe_target_changes(layer, targets) + _describe_field_changes(layer, fields)
    if schema_changes:
        layer.archived, layer.relation_targets, layer.fields = False, targets, fields
        changes += [*schema_changes, _increment_version(layer)]
    return changes


def archive_layer(layer: Layer) -> list[Change]:
    if layer.archived:
        return []
    layer.archived = True
    return [Change(f"layer {layer.key}", "archived; its objects are kept"), _increment_version(layer)]


def _get_appearance(layer: Layer) -> dict[str, object]:
    return {to_camel(name): getattr(layer, name) for name in _APPEARANCE_PROPERTIES}


def _increment_version(layer: Layer) -> Change:
    layer.version += 1
    return Change(f"layer {layer.key}", f"version: {layer.version - 1} -> {layer.version}")


def _merge_fields(layer: Layer, requested_fields: list[FieldDefinition]) -> list[FieldDefinition]:
    """Return the requested fields, followed by the layer's other fields as archived."""
    remaining_fields = {field.key: field for field in layer.fields}
    for field in requested_fields:
        stored_field = remaining_fields.pop(field.key, None)
        if stored_field and stored_field.type != field.type:
            raise InputError(
                f"type of field {layer.key}.{field.key} cannot change from {stored_field.type} to {field.type}; "
                "add a field with a new key"
            )
    fields = requested_fields + [field.model_copy(update={"archived": True}) for field in remaining_fields.values()]
    check_unique(f"the case of a key cannot change: in layer {layer.key}, field", [field.key for field in fields])
    return fields


def _describe_target_changes(layer: Layer, targets: list[str]) -> list[Change]:
    old_keys, new_keys = (
        sorted(layer_id.removeprefix(f"{layer.project_id}.") for layer_id in layer_ids)
        for layer_ids in (layer.relation_targets, targets)
    )
    descriptions = describe_differences({"relationTargets": old_keys}, {"relationTargets": new_keys})
    return [Change(f"layer {layer.key}", description) for description in descriptions]


def _describe_field_changes(layer: Layer, fields: list[FieldDefinition]) -> list[Change]:
    stored_fields = {field.key: field for field in layer.fields}
    changes = [
        Change(f"field {layer.key}.{field.key}", description)
        for field in fields
        for description in _describe_field_change(stored_fields.get(field.key), field)
    ]
    if not changes and fields != layer.fields:
        return [Change(f"layer {layer.key}", "fields reordered")]
    return changes


def _describe_field_change(stored_field: FieldDefinition | None, field: FieldDefinition) -> list[str]:
    if stored_field is None:
        return ["added"]
    descriptions = describe_differences(
        stored_field.model_dump(exclude={"archived"}), field.model_dump(exclude={"archived"})
    )
    if field.archived != stored_field.archived:
        descriptions.insert(0, "archived; its values are kept" if field.archived else "restored")
    return descriptions
