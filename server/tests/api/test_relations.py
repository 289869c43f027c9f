import pytest

from caposaldo.relations.service import list_live_relations
from tests.support.api import create_id, create_object, delete_object, pull_page, push_relation, update_object


@pytest.fixture
def hydrant_id(operator_client, hydrants):
    return create_object(operator_client, hydrants)


@pytest.fixture
def pipe_id(operator_client, pipes):
    return create_object(operator_client, pipes)


def get_deleted_flags(client):
    return [relation["deleted"] for relation in pull_page(client)["relations"]]


def test_relation_reaches_other_devices(operator_client, hydrant_id, pipe_id):
    relation_id = push_relation(operator_client, hydrant_id, pipe_id).json()["localId"]

    assert pull_page(operator_client)["relations"] == [
        {"serverId": relation_id, "fromObjectId": hydrant_id, "toObjectId": pipe_id, "deleted": False}
    ]


def test_repeated_creation_is_not_a_new_change(operator_client, hydrant_id, pipe_id):
    relation_id = push_relation(operator_client, hydrant_id, pipe_id).json()["localId"]
    cursor = pull_page(operator_client)["nextCursor"]

    push_relation(operator_client, hydrant_id, pipe_id, relation_id).raise_for_status()

    assert pull_page(operator_client, cursor=cursor)["relations"] == []


def test_pair_linked_in_both_directions_keeps_both_ids_and_counts_once(operator_client, hydrants, hydrant_id, session):
    other_id = create_object(operator_client, hydrants)

    push_relation(operator_client, hydrant_id, other_id)
    push_relation(operator_client, other_id, hydrant_id)

    assert get_deleted_flags(operator_client) == [False, False]
    assert len(list_live_relations(session, "water")) == 1


def test_relation_to_a_deleted_object_is_not_live(operator_client, hydrant_id, pipe_id, session):
    delete_object(operator_client, pipe_id, 1)

    push_relation(operator_client, hydrant_id, pipe_id).raise_for_status()

    assert list_live_relations(session, "water") == []


def test_relation_to_a_deleted_object_becomes_live_when_it_is_restored(
    operator_client, pipes, hydrant_id, pipe_id, session
):
    delete_object(operator_client, pipe_id, 1)
    push_relation(operator_client, hydrant_id, pipe_id).raise_for_status()

    update_object(operator_client, pipes, pipe_id, 2, force=True)

    assert len(list_live_relations(session, "water")) == 1


def test_deletion_reaches_a_device_that_has_pulled_the_relation(operator_client, hydrant_id, pipe_id):
    relation_id = push_relation(operator_client, hydrant_id, pipe_id).json()["localId"]
    cursor = pull_page(operator_client)["nextCursor"]

    operator_client.delete(f"/sync/relations/{relation_id}")

    assert pull_page(operator_client, cursor=cursor)["relations"][0]["deleted"] is True


def test_deleted_id_stays_deleted(operator_client, hydrant_id, pipe_id):
    relation_id = push_relation(operator_client, hydrant_id, pipe_id).json()["localId"]
    operator_client.delete(f"/sync/relations/{relation_id}")

    push_relation(operator_client, hydrant_id, pipe_id, relation_id).raise_for_status()

    assert get_deleted_flags(operator_client) == [True]


def test_deletion_that_arrives_before_the_creation_still_applies(operator_client, hydrant_id, pipe_id):
    relation_id = create_id()
    operator_client.delete(f"/sync/relations/{relation_id}").raise_for_status()

    push_relation(operator_client, hydrant_id, pipe_id, relation_id).raise_for_status()

    assert get_deleted_flags(operator_client) == [True]


def test_self_relation_is_rejected(operator_client, hydrant_id):
    assert push_relation(operator_client, hydrant_id, hydrant_id).json()["code"] == "selfRelation"


def test_relation_to_a_layer_outside_the_targets_is_rejected(operator_client, hydrant_id, pipe_id):
    assert push_relation(operator_client, pipe_id, hydrant_id).json()["code"] == "relationNotAllowed"


def test_relation_to_an_object_that_the_server_lacks_returns_404(operator_client, hydrant_id):
    assert push_relation(operator_client, hydrant_id, create_id()).status_code == 404
