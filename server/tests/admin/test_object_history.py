import pytest

from tests.support.api import create_object, delete_object, pull_page, update_object, upload_photo
from tests.support.factories import create_project

MOVED_POINT = {"type": "Point", "coordinates": [11.06, 46.06]}


@pytest.fixture
def object_id(operator_client, hydrants):
    return create_object(operator_client, hydrants, attributes={"code": "A-1", "pressure": 4.5})


def test_history_shows_the_author_and_the_changes(run_cli, operator_client, hydrants, object_id):
    update_object(operator_client, hydrants, object_id, 1, attributes={"code": "A-1"}, geometry=MOVED_POINT)

    last_row = run_cli(f"object history water {object_id}").output.splitlines()[-1]

    assert "Olga" in last_row
    assert "pressure: 4.5 -> (empty); geometry changed" in last_row


def test_history_omits_an_unchanged_geometry(run_cli, operator_client, hydrants, object_id):
    update_object(operator_client, hydrants, object_id, 1, attributes={"code": "A-2"})

    assert "geometry" not in run_cli(f"object history water {object_id}").output


def test_object_is_found_by_its_title(run_cli, object_id):
    assert object_id in run_cli("object history water A-1").output


def test_ambiguous_title_asks_for_an_id(run_cli, operator_client, hydrants, object_id):
    create_object(operator_client, hydrants, attributes={"code": "A-1"})

    assert object_id in run_cli("object history water A-1").error


def test_object_is_not_found_through_another_project(run_cli, session, object_id):
    create_project(session, "parks")

    assert "has no object" in run_cli(f"object history parks {object_id}").error


def test_deleted_object_is_listed(run_cli, operator_client, object_id):
    delete_object(operator_client, object_id, 1)

    assert run_cli("object deleted water").output.splitlines()[-1].split()[:3] == [object_id, "hydrants", "A-1"]


def test_restore_of_a_deleted_object_reaches_devices(run_cli, operator_client, object_id):
    delete_object(operator_client, object_id, 1)
    cursor = pull_page(operator_client)["nextCursor"]

    run_cli("object restore water A-1")

    [restored] = pull_page(operator_client, cursor=cursor)["objects"]
    assert (restored["deleted"], restored["serverVersion"], restored["attributes"]["pressure"]) == (False, 3, 4.5)


def test_restore_of_a_version_brings_back_its_whole_content(run_cli, operator_client, hydrants):
    photo_id = upload_photo(operator_client).json()["localId"]
    object_id = create_object(operator_client, hydrants, attachmentIds=[photo_id], gpsAccuracyMeters=2.5)
    [original] = pull_page(operator_client)["objects"]
    update_object(operator_client, hydrants, object_id, 1, attributes={"code": "B-2"}, geometry=MOVED_POINT)

    run_cli(f"object restore water {object_id} --version 1")

    [restored] = pull_page(operator_client)["objects"]
    names = ["geometry", "attributes", "attachmentIds", "gpsAccuracyMeters"]
    assert [restored[name] for name in names] == [original[name] for name in names]


def test_restore_of_a_live_object_needs_a_version(run_cli, object_id):
    assert "give an earlier --version" in run_cli("object restore water A-1").error


def test_restore_of_an_unknown_version_is_refused(run_cli, object_id):
    assert "has no version 7" in run_cli("object restore water A-1 --version 7").error
