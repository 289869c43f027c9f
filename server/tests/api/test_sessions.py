from datetime import timedelta

import pytest
from pydantic import SecretStr

from caposaldo.auth import tokens
from caposaldo.core.database import get_current_time
from tests.support.factories import create_user, save_row


def sign_in(client, email, subject="subject-1"):
    return client.post("/auth/google", json={"idToken": f"{subject} {email}"})


def list_projects(client, token):
    return client.get("/projects", headers={"Authorization": f"Bearer {token}"})


def test_sign_in_returns_the_user_and_organization(client, operator):
    body = sign_in(client, operator.email).json()

    assert body["organizationName"] == "Acme"
    assert (body["user"]["id"], body["user"]["orgId"], body["user"]["role"]) == (str(operator.id), "acme", "operator")


def test_session_token_authenticates_requests(client, operator):
    assert list_projects(client, sign_in(client, operator.email).json()["token"]).status_code == 200


def test_sign_in_ignores_the_case_of_the_address(client, operator):
    assert sign_in(client, operator.email.upper()).status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [
        {"licence_valid_until": get_current_time() - timedelta(minutes=1)},
        {"licence_valid_until": None},
        {"removed_at": get_current_time()},
    ],
    ids=["expired", "missing", "removed"],
)
def test_sign_in_without_an_active_licence_returns_403(overrides, client, session):
    user = create_user(session, "Elsa", **overrides)

    response = sign_in(client, user.email)

    assert (response.status_code, response.json()["code"]) == (403, "licence")
    assert response.json()["params"]["userId"] == str(user.id)


def test_sign_in_of_an_unknown_account_returns_403(client):
    response = sign_in(client, "nobody@acme.example")

    assert (response.status_code, response.json()["params"]["email"]) == (403, "nobody@acme.example")


def test_another_google_account_with_the_same_address_is_refused(client, operator):
    sign_in(client, operator.email, subject="first")

    assert sign_in(client, operator.email, subject="second").status_code == 403


def test_refresh_returns_the_current_role(operator_client, operator, session):
    operator.role = "lead"
    save_row(session, operator)

    assert operator_client.post("/auth/refresh").json()["user"]["role"] == "lead"


def test_token_signed_with_another_secret_returns_401(client, operator):
    token = tokens.create_session_token(operator, SecretStr("another-secret-" * 3))

    assert list_projects(client, token).status_code == 401


def test_expired_token_returns_401(client, operator, settings, monkeypatch):
    monkeypatch.setattr(tokens, "SESSION_LIFETIME", timedelta(seconds=-1))
    token = tokens.create_session_token(operator, settings.session_secret)

    assert list_projects(client, token).status_code == 401


def test_token_that_expires_after_its_first_use_returns_401(client, operator, settings, monkeypatch):
    token = tokens.create_session_token(operator, settings.session_secret)
    list_projects(client, token).raise_for_status()

    monkeypatch.setattr(tokens, "get_current_time", lambda: get_current_time() + tokens.SESSION_LIFETIME)

    assert list_projects(client, token).status_code == 401


def test_token_of_an_earlier_owner_of_the_address_returns_401(client, operator, session):
    token = sign_in(client, operator.email).json()["token"]
    session.refresh(operator)
    operator.google_subject = None
    save_row(session, operator)

    assert list_projects(client, token).status_code == 401
