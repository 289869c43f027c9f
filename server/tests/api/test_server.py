"""Start-up, health, limits, headers, logs and migrations."""

import json
import logging
import subprocess
import sys

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text

from caposaldo.core.database import ALEMBIC_CONFIG_PATH
from caposaldo.core.limits import MAX_JSON_BODY_BYTES
from caposaldo.main import create_app
from caposaldo.openapi import OPENAPI_PATH


def import_production_entry(environment):
    return subprocess.run(
        [sys.executable, "-c", "import caposaldo.asgi"], env=environment, capture_output=True, text=True, check=False
    )


def test_production_entry_names_its_missing_secrets(settings):
    result = import_production_entry({"DATABASE_URL": settings.database_url, "MEDIA_URL": settings.media_url})

    assert result.returncode == 1
    assert result.stderr == (
        "environment variable SESSION_SECRET is not set; environment variable GOOGLE_CLIENT_IDS is not set\n"
    )


def test_production_entry_loads_with_a_complete_environment(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "MEDIA_URL": settings.media_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "GOOGLE_CLIENT_IDS": "android-client, ios-client",
    }

    assert import_production_entry(environment).returncode == 0


def test_health_needs_no_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unavailable_database_returns_503_with_retry_after(settings):
    absent_url = make_url(settings.database_url).set(database="caposaldo_absent").render_as_string(hide_password=False)
    app = create_app(settings.model_copy(update={"database_url": absent_url}), token_verifier=None)

    response = TestClient(app).get("/health")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_server_recovers_after_its_connections_are_terminated(operator_client, session):
    operator_client.get("/projects").raise_for_status()
    other_connections = "pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()"
    session.exec(text(f"SELECT pg_terminate_backend(pid, 5000) FROM {other_connections}"))
    session.get_bind().dispose()

    assert [operator_client.get("/projects").status_code for _ in range(2)] == [503, 200]


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_returns_413(is_chunked, operator_client):
    content = b" " * (MAX_JSON_BODY_BYTES + 1)

    response = operator_client.post("/sync/objects", content=iter([content]) if is_chunked else content)

    assert (response.status_code, response.json()["code"]) == (413, "bodyTooLarge")


@pytest.mark.parametrize(
    ("method", "path", "content", "expected_code"),
    [
        ("GET", "/unknown", None, "notFound"),
        ("PUT", "/projects", None, "methodNotAllowed"),
        ("GET", "/projects/%00/schema", None, "invalidRequest"),
        ("POST", "/sync/objects", b"{", "invalidRequest"),
        ("POST", "/sync/objects", b"\xff\xfe\xfd", "invalidRequest"),
        ("POST", "/attachments", b"{}", "invalidRequest"),
    ],
)
def test_malformed_request_gets_a_coded_error(method, path, content, expected_code, operator_client):
    response = operator_client.request(method, path, content=content, headers={"Content-Type": "application/json"})

    assert response.json()["code"] == expected_code


def test_responses_are_not_cacheable(operator_client):
    assert operator_client.get("/projects").headers["Cache-Control"] == "no-store"


def test_request_log_holds_neither_token_nor_query(operator_client, caplog):
    with caplog.at_level(logging.INFO, "caposaldo.requests"):
        operator_client.get("/search", params={"q": "private street"})

    [record] = [record for record in caplog.records if record.name == "caposaldo.requests"]
    assert (record.method, record.path, record.status) == ("GET", "/search", 200)
    assert operator_client.headers["Authorization"].split()[1] not in str(vars(record))
    assert "private" not in str(vars(record))


def test_migrations_match_the_models(database_url, capsys):
    config = Config(ALEMBIC_CONFIG_PATH, stdout=sys.stdout, attributes={"database_url": database_url})

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text(encoding="utf-8")) == app.openapi()
