"""Walks every route of openapi.json with callers who must get no data and change nothing."""

import json
from datetime import timedelta

import pytest
from sqlalchemy import Text, cast, literal_column, select
from sqlmodel import SQLModel

from caposaldo.api_keys.service import create_api_key
from caposaldo.core.database import get_current_time
from caposaldo.openapi import OPENAPI_PATH
from caposaldo.search.service import AddressRecord, replace_addresses
from caposaldo.tables import Basemap, Membership, Project, Tile
from tests.support import api
from tests.support.factories import create_layer, create_project, create_user, save_row

PUBLIC_OPERATIONS = {"getHealth", "signInWithGoogle"}
# These answer 200 to any licensed user, with that user's own data.
SELF_SCOPED_OPERATIONS = {"refreshSession", "listProjects", "searchAddresses"}
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, path_item in json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"].items()
    for method, operation in path_item.items()
    if operation["operationId"] not in PUBLIC_OPERATIONS
}
OGC_OPERATIONS = [name for name, (_, path) in OPERATIONS.items() if path.startswith("/ogc/")]


@pytest.fixture
def ids(operator_client, session, project, hydrants):
    """Fill the project with one of everything, and return the values of all path parameters."""
    object_id, other_id = [api.create_object(operator_client, hydrants, attributes={"code": "secret"}) for _ in "ab"]
    save_row(session, Basemap(project_id=project.id))
    replace_addresses(session, project.id, [AddressRecord("secret street", "1", "", 11, 46)])
    save_row(session, Tile(project_id=project.id, zoom=1, x=1, y=0, content=b"secret"))
    return {
        "project_id": project.id,
        "layer_key": hydrants.key,
        "object_id": object_id,
        "other_id": other_id,
        "relation_id": api.push_relation(operator_client, object_id, other_id).json()["localId"],
        "attachment_id": api.upload_photo(operator_client).json()["localId"],
        "z": 1,
        "x": 1,
        "y": 0,
    }


@pytest.fixture
def send_request(ids, hydrants):
    report = {"projectId": "water", "deviceId": "phone", "pendingCount": 0, "failedCount": 0, "conflictObjectIds": []}
    requests_with_input = {
        "pushObject": lambda client: api.update_object(client, hydrants, ids["object_id"], 1),
        "deleteObject": lambda client: api.delete_object(client, ids["object_id"], 1),
        "pushRelation": lambda client: api.push_relation(client, ids["object_id"], ids["other_id"]),
        "uploadAttachment": api.upload_photo,
        "reportSyncRun": lambda client: client.post("/sync/runs", json=report),
        "searchAddresses": lambda client: client.get("/search", params={"q": "secret"}),
    }

    def send_request(client, operation_id):
        if operation_id in requests_with_input:
            return requests_with_input[operation_id](client)
        method, path = OPERATIONS[operation_id]
        return client.request(method, path.format(**ids))

    return send_request


@pytest.fixture
def non_member_client(create_client, session):
    """A member of another project."""
    other_project = create_project(session, "parks")
    return create_client(create_user(session, "Paolo", [other_project]))


@pytest.fixture
def trees(session, non_member_client):
    return create_layer(session, session.get(Project, "parks"), "trees", relation_targets=["trees"])


def dump_tables(session):
    statements = {
        name: select(cast(literal_column(name), Text)).select_from(table)
        for name, table in SQLModel.metadata.tables.items()
    }
    return {name: sorted(session.scalars(statement)) for name, statement in statements.items()}


def create_key_client(create_client, session, project):
    client = create_client()
    client.headers["Authorization"] = f"Bearer {create_api_key(session, project.id)}"
    session.commit()
    return client


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_authorized_caller_is_served(operation_id, send_request, create_client, session, project):
    if operation_id in OGC_OPERATIONS:
        client = create_key_client(create_client, session, project)
    else:
        client = create_client(create_user(session, "M", [project], role="lead"))

    assert send_request(client, operation_id).is_success


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_unauthorized_callers_are_refused_without_data_or_effect(
    operation_id, send_request, create_client, session, project
):
    other_project = create_project(session, "parks")
    expiry = get_current_time() - timedelta(days=1)
    refused_clients = {
        "no token": create_client(),
        "key of another project": create_key_client(create_client, session, other_project),
        "expired licence": create_client(create_user(session, "E", [project], role="lead", licence_valid_until=expiry)),
        "removed user": create_client(create_user(session, "R", [project], role="lead", removed_at=expiry)),
        "non-member": create_client(create_user(session, "N", [other_project], role="lead")),
        # Even a membership row does not open a project to another organization.
        "other organization": create_client(create_user(session, "O", [project], "rival", role="lead")),
    }
    non_member_status = 200 if operation_id in SELF_SCOPED_OPERATIONS else 404
    expected_statuses = [401] * 6 if operation_id in OGC_OPERATIONS else [401, 401, 403, 403, *[non_member_status] * 2]
    tables = dump_tables(session)

    responses = [send_request(client, operation_id) for client in refused_clients.values()]

    assert [response.status_code for response in responses] == expected_statuses
    assert not any("secret" in response.text or project.name in response.text for response in responses)
    assert dump_tables(session) == tables


def test_stored_result_is_not_replayed_after_the_membership_ends(operator_client, operator, hydrants, ids, session):
    body = api.build_write(hydrants, localId=ids["object_id"])
    assert api.push_write(operator_client, body).status_code == 409
    session.delete(session.get(Membership, {"user_id": operator.id, "project_id": "water"}))
    session.commit()

    assert api.push_write(operator_client, body).status_code == 404


def test_object_of_another_project_is_not_revealed_by_a_conflict(non_member_client, trees, ids):
    assert api.update_object(non_member_client, trees, ids["object_id"], 7).status_code == 404


def test_layer_of_another_project_cannot_be_written(non_member_client, hydrants):
    assert api.push_write(non_member_client, api.build_write(hydrants, projectId="parks")).status_code == 404


def test_photo_of_another_project_cannot_be_listed(non_member_client, trees, ids):
    body = api.build_write(trees, attachmentIds=[ids["attachment_id"]])

    assert api.push_write(non_member_client, body).status_code == 404


def test_photo_id_of_another_project_cannot_be_uploaded(non_member_client, ids):
    assert api.upload_photo(non_member_client, projectId="parks", localId=ids["attachment_id"]).status_code == 404


def test_object_of_another_project_cannot_be_linked(non_member_client, trees, ids):
    tree_id = api.create_object(non_member_client, trees)

    assert api.push_relation(non_member_client, tree_id, ids["object_id"]).status_code == 404


def test_relation_id_of_another_project_cannot_be_reused(non_member_client, trees, ids):
    tree_ids = [api.create_object(non_member_client, trees) for _ in range(2)]

    assert api.push_relation(non_member_client, *tree_ids, ids["relation_id"]).status_code == 404
