"""Builds project files."""

import yaml


def build_field_entry(key, field_type="text", **properties):
    return {"key": key, "label": {"it": key, "en": key}, "type": field_type} | properties


def build_layer_entry(key="hydrants", **properties):
    fields = [build_field_entry("code"), build_field_entry("pressure", "number")]
    return {"key": key, "name": key.title(), "geometryType": "point", "color": "red", "fields": fields} | properties


def write_project_file(directory, **properties):
    document = {"id": "water", "organization": "acme", "name": "Water", "extent": [11, 46, 11.1, 46.1]}
    path = directory / "project.yaml"
    path.write_text(yaml.safe_dump(document | {"layers": [build_layer_entry()]} | properties))
    return path
