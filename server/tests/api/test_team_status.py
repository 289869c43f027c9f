import pytest

from tests.support.api import create_id
from tests.support.factories import create_user


@pytest.fixture
def lead_client(create_client, session, project):
    return create_client(create_user(session, "Lea", [project], role="lead"))


def report_run(client, **overrides):
    body = {"projectId": "water", "deviceId": "phone", "pendingCount": 0, "failedCount": 0, "conflictObjectIds": []}
    client.post("/sync/runs", json=body | overrides).raise_for_status()


def get_member(client, name):
    members = client.get("/projects/water/sync-status").json()["members"]
    return next(member for member in members if member["displayName"] == name)


def test_member_who_never_synced_is_listed(lead_client, operator):
    assert get_member(lead_client, "Olga")["lastSyncAt"] is None


def test_new_report_replaces_the_previous_one(lead_client, operator_client):
    conflict_id = create_id()
    report_run(operator_client, pendingCount=9, failedCount=9)

    report_run(operator_client, pendingCount=3, failedCount=1, conflictObjectIds=[conflict_id])

    member = get_member(lead_client, "Olga")
    assert (member["pendingCount"], member["failedCount"], member["conflictObjectIds"]) == (3, 1, [conflict_id])


def test_reports_of_two_devices_add_up(lead_client, operator_client):
    report_run(operator_client, deviceId="phone", pendingCount=2)
    report_run(operator_client, deviceId="tablet", pendingCount=3)

    assert get_member(lead_client, "Olga")["pendingCount"] == 5


def test_operator_cannot_read_the_team_status(operator_client):
    response = operator_client.get("/projects/water/sync-status")

    assert (response.status_code, response.json()["code"]) == (403, "leadRoleRequired")
