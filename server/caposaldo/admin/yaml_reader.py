"""Reads a YAML file without guessing the type of its values."""

from collections.abc import Hashable
from pathlib import Path
from typing import Any

import yaml
from yaml.reader import ReaderError

from caposaldo.core.errors import InputError


class _TextLoader(yaml.SafeLoader):
    """Keeps each scalar as it was typed, where YAML would turn the option `no` into False and `010` into 8."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        keys = set()
        for key_node, _ in node.value:
            if str(key_node.value) in keys:
                raise yaml.MarkedYAMLError(
                    problem=f"key {key_node.value} appears twice", problem_mark=key_node.start_mark
                )
            keys.add(str(key_node.value))
        return super().construct_mapping(node, deep)


for _tag in ("bool", "int", "float", "timestamp", "value"):
    _TextLoader.add_constructor(f"tag:yaml.org,2002:{_tag}", lambda _loader, node: node.value)


def read_yaml(path: Path) -> object:
    """Return the document as dicts, lists, strings and None."""
    try:
        return yaml.load(path.read_bytes(), _TextLoader)
    except ReaderError as error:
        raise InputError(f"{path}: byte {error.position} is not UTF-8 text; save the file as UTF-8") from None
    except yaml.MarkedYAMLError as error:
        mark = error.problem_mark
        location = f"line {mark.line + 1}, column {mark.column + 1}: " if mark else ""
        raise InputError(f"{path}: {location}invalid YAML: {error.problem}") from None
