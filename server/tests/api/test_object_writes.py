from sqlmodel import select

from caposaldo.core.limits import MAX_VERTEX_COUNT
from caposaldo.tables import ObjectRevision
from tests.support.api import build_write, create_id, create_object, pull_page, push_write, update_object
from tests.support.factories import create_user, save_row


def test_creation_returns_the_local_id_at_version_1(operator_client, hydrants):
    body = build_write(hydrants)

    response = push_write(operator_client, body)

    assert response.json() == {
        "operationId": body["operationId"],
        "serverId": body["localId"],
        "serverVersion": 1,
        "missingAttachmentIds": [],
    }


def test_update_replaces_the_content_and_increments_the_version(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants, attributes={"code": "A", "pressure": 3})

    update_object(operator_client, hydrants, object_id, 1, attributes={"code": "B"})

    [stored] = pull_page(operator_client)["objects"]
    assert (stored["serverVersion"], stored["attributes"]) == (2, {"code": "B"})


def test_update_keeps_the_superseded_version(operator_client, hydrants, session):
    object_id = create_object(operator_client, hydrants, attributes={"code": "A"})

    update_object(operator_client, hydrants, object_id, 1, attributes={"code": "B"})

    revision = session.exec(select(ObjectRevision)).one()
    assert (revision.version, revision.attributes) == (1, {"code": "A"})


def test_authorship_comes_from_the_token(operator_client, create_client, hydrants, project, session):
    object_id = create_object(operator_client, hydrants)
    colleague_client = create_client(create_user(session, "Carlo", [project]))

    update_object(colleague_client, hydrants, object_id, 1, updatedByName="Forged")

    [stored] = pull_page(operator_client)["objects"]
    assert (stored["createdBy"], stored["updatedByName"]) == ("Olga", "Carlo")


def test_update_with_stale_base_version_returns_409_with_the_server_object(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    update_object(operator_client, hydrants, object_id, 1, attributes={"code": "first"})

    response = update_object(operator_client, hydrants, object_id, 1, attributes={"code": "second"})

    assert (response.status_code, response.json()["code"]) == (409, "conflict")
    assert response.json()["serverObject"]["attributes"] == {"code": "first"}


def test_forced_update_of_a_still_newer_version_returns_409(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    update_object(operator_client, hydrants, object_id, 1)

    assert update_object(operator_client, hydrants, object_id, 1, force=True).status_code == 409


def test_creation_of_an_existing_id_returns_409(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)

    assert push_write(operator_client, build_write(hydrants, localId=object_id)).status_code == 409


def test_update_of_an_object_lost_in_a_restore_creates_it(operator_client, hydrants):
    update_object(operator_client, hydrants, create_id(), 4)

    assert [stored["serverVersion"] for stored in pull_page(operator_client)["objects"]] == [5]


def test_repeated_operation_returns_the_first_response_and_writes_nothing(operator_client, hydrants):
    body = build_write(hydrants)
    first_response = push_write(operator_client, body)
    update_object(operator_client, hydrants, body["localId"], 1)

    second_response = push_write(operator_client, body)

    assert second_response.json() == first_response.json()
    assert pull_page(operator_client)["objects"][0]["serverVersion"] == 2


def test_repeated_operation_is_not_validated_against_a_newer_schema(operator_client, hydrants, session):
    body = build_write(hydrants)
    push_write(operator_client, body)
    hydrants.fields = [field.model_copy(update={"required": True}) for field in hydrants.fields]
    save_row(session, hydrants)

    assert push_write(operator_client, body).status_code == 200


def test_rejected_operation_stays_rejected_after_the_schema_is_relaxed(operator_client, hydrants, session):
    body = build_write(hydrants, attributes={})
    push_write(operator_client, body)
    hydrants.fields = []
    save_row(session, hydrants)

    assert push_write(operator_client, body).json()["code"] == "required"


def test_invalid_write_returns_a_coded_error_and_stores_nothing(operator_client, hydrants):
    response = push_write(operator_client, build_write(hydrants, attributes={"code": "A", "pressure": 17}))

    assert response.status_code == 422
    assert response.json() == {
        "code": "aboveMaximum",
        "reason": "value 17 of field pressure is above the maximum 16",
        "params": {"field": "pressure", "value": "17", "max": 16},
    }
    assert pull_page(operator_client)["objects"] == []


def test_write_to_an_archived_layer_is_accepted(operator_client, hydrants, session):
    hydrants.archived = True
    save_row(session, hydrants)

    assert push_write(operator_client, build_write(hydrants)).status_code == 200


def test_object_cannot_move_to_another_layer(operator_client, hydrants, pipes):
    object_id = create_object(operator_client, hydrants)

    assert update_object(operator_client, pipes, object_id, 1).json()["code"] == "layerMismatch"


def test_coordinates_are_rounded_to_9_decimals(operator_client, hydrants):
    create_object(operator_client, hydrants, geometry={"type": "Point", "coordinates": [11.1234567896, 46.0000000004]})

    assert pull_page(operator_client)["objects"][0]["geometry"]["coordinates"] == [11.12345679, 46]


def test_line_over_the_vertex_limit_is_rejected(operator_client, pipes):
    coordinates = [[11 + index / 1e6, 46] for index in range(MAX_VERTEX_COUNT + 1)]
    body = build_write(pipes, geometry={"type": "LineString", "coordinates": coordinates})

    assert push_write(operator_client, body).json()["code"] == "tooManyVertices"


def test_more_than_ten_photos_are_rejected(operator_client, hydrants):
    body = build_write(hydrants, attachmentIds=[create_id() for _ in range(11)])

    assert push_write(operator_client, body).json()["code"] == "tooManyAttachments"
