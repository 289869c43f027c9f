from tests.support.api import create_id, create_object, delete_object, pull_page, update_object


def test_delete_leaves_a_tombstone_with_the_last_content(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants, attributes={"code": "A"})

    delete_object(operator_client, object_id, 1)

    [stored] = pull_page(operator_client)["objects"]
    assert (stored["deleted"], stored["serverVersion"], stored["attributes"]) == (True, 2, {"code": "A"})


def test_delete_with_stale_base_version_returns_409_even_if_forced(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    update_object(operator_client, hydrants, object_id, 1)

    response = delete_object(operator_client, object_id, 1, force=True)

    assert (response.status_code, response.json()["serverObject"]["serverVersion"]) == (409, 2)


def test_delete_of_a_tombstone_returns_200_without_a_new_version(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    delete_object(operator_client, object_id, 1)

    assert delete_object(operator_client, object_id, 1).json()["serverVersion"] == 2


def test_delete_of_an_object_lost_in_a_restore_returns_200(operator_client):
    operation_id = create_id()

    assert (
        delete_object(operator_client, create_id(), 3, operationId=operation_id).json()["operationId"] == operation_id
    )


def test_update_of_a_tombstone_returns_409_even_at_its_version(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    delete_object(operator_client, object_id, 1)

    response = update_object(operator_client, hydrants, object_id, 2)

    assert (response.status_code, response.json()["serverObject"]["deleted"]) == (409, True)


def test_forced_update_restores_a_tombstone(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    delete_object(operator_client, object_id, 1)

    update_object(operator_client, hydrants, object_id, 2, force=True)

    assert pull_page(operator_client)["objects"][0]["deleted"] is False


def test_repeated_delete_leaves_a_restored_object_alone(operator_client, hydrants):
    object_id = create_object(operator_client, hydrants)
    operation_id = create_id()
    delete_object(operator_client, object_id, 1, operationId=operation_id)
    update_object(operator_client, hydrants, object_id, 2, force=True)

    response = delete_object(operator_client, object_id, 1, operationId=operation_id)

    assert response.json()["serverVersion"] == 2
    assert pull_page(operator_client)["objects"][0]["deleted"] is False
