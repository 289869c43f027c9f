import pytest

from caposaldo.api_keys.service import is_api_key_valid, list_api_keys
from tests.support.factories import create_project


@pytest.fixture
def key(run_cli, project):
    return run_cli("api-key create water --name QGIS").output.removesuffix("\n")


def test_create_prints_only_the_key(session, key):
    assert is_api_key_valid(session, "water", key)


def test_key_is_not_stored(session, key):
    assert key not in list_api_keys(session, "water")[0].model_dump_json()


def test_key_is_invalid_for_another_project(session, key):
    create_project(session, "parks")

    assert not is_api_key_valid(session, "parks", key)


def test_key_is_revoked_by_its_listed_id(run_cli, session, key):
    key_id = run_cli("api-key list water").output.splitlines()[-1].split()[0]

    run_cli(f"api-key revoke water {key_id}")

    assert not is_api_key_valid(session, "water", key)


def test_key_is_not_revoked_through_another_project(run_cli, session, key):
    create_project(session, "parks")

    assert "not found" in run_cli(f"api-key revoke parks {list_api_keys(session, 'water')[0].id}").error
