import pytest

from caposaldo.api_keys.service import create_api_key


@pytest.fixture
def api_key(session, project):
    key = create_api_key(session, project.id)
    session.commit()
    return key


@pytest.fixture
def gis_client(create_client, api_key):
    client = create_client()
    client.headers["Authorization"] = f"Bearer {api_key}"
    return client
