import pytest

from caposaldo.api_keys.service import create_api_key, list_api_keys, revoke_api_key
from tests.support.api import create_object
from tests.support.factories import create_layer, create_project

COLLECTIONS = "/ogc/water/collections"


def test_key_works_as_basic_password(client, api_key):
    assert client.get(COLLECTIONS, auth=("qgis", api_key)).status_code == 200


def test_missing_key_gets_a_basic_challenge(client, project):
    response = client.get(COLLECTIONS)

    assert response.status_code == 401
    assert response.headers["WWW-Authenticate"].startswith("Basic")


def test_malformed_basic_credentials_are_401(client, project):
    assert client.get(COLLECTIONS, headers={"Authorization": "Basic ???"}).status_code == 401


def test_session_token_is_not_a_key(operator_client):
    assert operator_client.get(COLLECTIONS).status_code == 401


def test_key_of_another_project_is_refused(session, client, project):
    key = create_api_key(session, create_project(session, "parks").id)
    session.commit()

    assert client.get(COLLECTIONS, auth=("qgis", key)).status_code == 401


def test_revoked_key_is_refused(session, gis_client):
    revoke_api_key(session, "water", list_api_keys(session, "water")[0].id)
    session.commit()

    assert gis_client.get(COLLECTIONS).status_code == 401


def test_layer_of_another_project_is_not_found(session, gis_client):
    create_layer(session, create_project(session, "parks"), "trees")

    assert gis_client.get(f"{COLLECTIONS}/trees/items").status_code == 404


def test_object_is_found_only_in_its_own_collection(gis_client, operator_client, hydrants, pipes):
    object_id = create_object(operator_client, hydrants)

    assert gis_client.get(f"{COLLECTIONS}/pipes/items/{object_id}").status_code == 404


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
def test_service_is_read_only(gis_client, hydrants, method):
    assert gis_client.request(method, f"{COLLECTIONS}/hydrants/items").status_code == 405
