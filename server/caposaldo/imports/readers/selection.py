from collections.abc import Callable, Sequence
from dataclasses import dataclass

from caposaldo.core.errors import InputError
from caposaldo.core.text import normalize_name


@dataclass(frozen=True)
class TableSelector:
    """Tells a reader which layer, sheet and header row of a file the import needs."""

    is_known_column: Callable[[str], bool]
    destination_names: Sequence[str]
    source_layer: str | None

    def select_source_index(self, names: list[str], candidate_indexes: list[int]) -> int:
        """Return the index of the requested source, the only candidate, or the one with the destination's name."""
        if self.source_layer is None and len(candidate_indexes) == 1:
            return candidate_indexes[0]
        expected_names = {normalize_name(name) for name in self.destination_names}
        indexes = [index for index in candidate_indexes if normalize_name(names[index]) in expected_names]
        if self.source_layer is not None:
            indexes = [index for index, name in enumerate(names) if name.casefold() == self.source_layer.casefold()]
        if len(indexes) == 1:
            return indexes[0]
        cause = f"no single layer or sheet {self.source_layer!r}" if self.source_layer else "several layers or sheets"
        raise InputError(f"The file has {cause}. Pass --source-layer with one of: {', '.join(names)}.")
