from dataclasses import dataclass

from caposaldo.core.errors import InputError


@dataclass(frozen=True, order=True)
class RowError:
    row_number: int
    column: str
    cause: str


class InvalidRowsError(InputError):
    def __init__(self, row_errors: list[RowError]) -> None:
        self.row_errors = sorted(row_errors)
        row_count = len({error.row_number for error in row_errors})
        super().__init__(f"Nothing was imported. Invalid rows: {row_count}.")
