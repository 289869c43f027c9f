import pytest

from caposaldo.search.service import AddressRecord, replace_addresses
from tests.support.factories import create_project, create_user

ADDRESSES = [
    AddressRecord("Via Roma", "1", "Serena", 11.01, 46.01),
    AddressRecord("Via Roma", "12", "Serena", 11.02, 46.02),
    AddressRecord("Via Roma", "120", "Serena", 11.03, 46.03),
    AddressRecord("Via Giuseppe Garibaldi", "3", "Serena", 11.04, 46.04),
    AddressRecord("Piazza dell'Unità", "", "Serena", 11.05, 46.05),
]


@pytest.fixture(autouse=True)
def addresses(session, project):
    replace_addresses(session, project.id, ADDRESSES)
    session.commit()


def search_labels(client, query):
    return [result["label"] for result in client.get("/search", params={"q": query}).raise_for_status().json()]


def test_result_has_a_label_and_a_position(operator_client):
    assert operator_client.get("/search", params={"q": "garibaldi"}).json() == [
        {"label": "Via Giuseppe Garibaldi 3, Serena", "longitude": 11.04, "latitude": 46.04}
    ]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("VIA ROMA 12", "Via Roma 12, Serena"),
        ("via roma 1", "Via Roma 1, Serena"),
        ("120, via Roma", "Via Roma 120, Serena"),
        ("via rma 12", "Via Roma 12, Serena"),
        ("garibladi", "Via Giuseppe Garibaldi 3, Serena"),
        ("garib", "Via Giuseppe Garibaldi 3, Serena"),
        ("unita", "Piazza dell'Unità, Serena"),
        ("dell\u2019UNITÁ", "Piazza dell'Unità, Serena"),
    ],
)
def test_best_match_comes_first(query, expected_label, operator_client):
    assert search_labels(operator_client, query)[0] == expected_label


@pytest.mark.parametrize("query", ["", "zzz", "%", "\0", "'; DROP TABLE address; --"])
def test_query_without_a_match_returns_nothing(query, operator_client):
    assert search_labels(operator_client, query) == []


def test_address_in_two_projects_appears_once(create_client, session, project):
    other_project = create_project(session, "parks")
    replace_addresses(session, other_project.id, ADDRESSES)
    client = create_client(create_user(session, "Paolo", [project, other_project]))

    assert len(search_labels(client, "garibaldi")) == 1


def test_replacement_removes_the_earlier_addresses(operator_client, session, project):
    replace_addresses(session, project.id, ADDRESSES[:1])
    session.commit()

    assert search_labels(operator_client, "garibaldi") == []
