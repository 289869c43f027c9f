"""Each pytest process migrates its own database, and each test starts with empty tables."""

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from caposaldo.auth.google import GoogleIdentity
from caposaldo.auth.tokens import create_session_token
from caposaldo.core.database import create_database_engine, create_session, migrate_database
from caposaldo.core.settings import ApiSettings
from caposaldo.core.storage import MediaStorage
from caposaldo.main import create_app
from tests.support.databases import create_temporary_database
from tests.support.factories import create_layer, create_project, create_user


def verify_test_token(id_token):
    """Accepts "<subject> <email>"."""
    return GoogleIdentity(*id_token.split())


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    with create_session(engine) as session:
        yield session


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    media_url = str(tmp_path_factory.mktemp("media"))
    return ApiSettings(database_url=database_url, media_url=media_url, session_secret="test-secret-" * 4)


@pytest.fixture
def command_environment(monkeypatch, settings):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("MEDIA_URL", settings.media_url)


@pytest.fixture
def storage(settings):
    return MediaStorage(settings.media_url)


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, verify_test_token)


@pytest.fixture(scope="session")
def running_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_client(app, settings, running_client, session):
    def create_client(user=None):
        client = TestClient(app)
        # All requests share one event loop, as in a server process.
        client.portal = running_client.portal
        if user is not None:
            client.headers["Authorization"] = f"Bearer {create_session_token(user, settings.session_secret)}"
        return client

    return create_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def project(session):
    return create_project(session)


@pytest.fixture
def hydrants(session, project):
    return create_layer(session, project, "hydrants", "point", relation_targets=["hydrants", "pipes"])


@pytest.fixture
def pipes(session, project):
    return create_layer(session, project, "pipes", "line")


@pytest.fixture
def zones(session, project):
    return create_layer(session, project, "zones", "polygon")


@pytest.fixture
def operator(session, project):
    return create_user(session, "Olga", [project])


@pytest.fixture
def operator_client(create_client, operator):
    return create_client(operator)
