"""Address search by trigram similarity, which tolerates small typos and any word order."""

from collections.abc import Iterable
from typing import NamedTuple

from psycopg.rows import class_row
from sqlmodel import Session, col, delete

from caposaldo.core.database import get_driver_connection
from caposaldo.core.text import split_words
from caposaldo.search.models import Address
from caposaldo.search.schemas import AddressResult

MAX_RESULT_COUNT = 20
# Two swapped letters in a street name score about 0.5.
MIN_WORD_SIMILARITY = 0.45

_SEARCH = """
SELECT label, longitude, latitude
FROM address
WHERE project_id = ANY(%(project_ids)s) AND %(query)s <%% search_text
GROUP BY label, longitude, latitude, search_text
ORDER BY word_similarity(%(query)s, search_text) DESC, similarity(%(query)s, search_text) DESC, label
LIMIT %(limit)s
"""
_COPY = "COPY address (project_id, position, label, search_text, longitude, latitude) FROM STDIN"


class AddressRecord(NamedTuple):
    street: str
    number: str
    city: str
    longitude: float
    latitude: float

    @property
    def label(self) -> str:
        return ", ".join(part for part in (f"{self.street} {self.number}".strip(), self.city) if part)


def replace_addresses(session: Session, project_id: str, records: Iterable[AddressRecord]) -> None:
    session.exec(delete(Address).where(col(Address.project_id) == project_id))
    with get_driver_connection(session).cursor().copy(_COPY) as copy:
        for position, record in enumerate(records):
            label = record.label
            copy.write_row((project_id, position, label, normalize_text(label), record.longitude, record.latitude))


def find_addresses(session: Session, project_ids: list[str], query: str) -> list[AddressResult]:
    """Return the best matches first. An address that several projects hold appears once."""
    cursor = get_driver_connection(session).cursor(row_factory=class_row(AddressResult))
    cursor.execute(f"SET LOCAL pg_trgm.word_similarity_threshold = {MIN_WORD_SIMILARITY}")
    parameters = {"project_ids": project_ids, "query": normalize_text(query), "limit": MAX_RESULT_COUNT}
    return cursor.execute(_SEARCH, parameters).fetchall()


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))
