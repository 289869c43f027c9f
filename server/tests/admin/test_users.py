from datetime import UTC, datetime

from caposaldo.admin.users import get_user
from tests.support.api import create_object, pull_page
from tests.support.factories import create_project, create_user


def add_user(run_cli, email="anna@acme.example", organization="acme"):
    options = f"--organization {organization} --name Anna --role operator --licence-valid-until 2099-12-31"
    return run_cli(f"user add {email} {options}")


def sign_in(client, subject="subject-1"):
    return client.post("/auth/google", json={"idToken": f"{subject} anna@acme.example"})


def test_added_user_can_sign_in_whatever_the_case_of_the_address(run_cli, project, client):
    add_user(run_cli, "Anna@ACME.example")

    assert sign_in(client).json()["user"]["displayName"] == "Anna"


def test_licence_lasts_until_the_end_of_its_last_day_in_italy(run_cli, project, session):
    add_user(run_cli)

    assert get_user(session, "anna@acme.example").licence_valid_until == datetime(2099, 12, 31, 22, 59, 59, tzinfo=UTC)


def test_user_is_not_added_twice(run_cli, project):
    add_user(run_cli)

    assert "already exists" in add_user(run_cli, "ANNA@acme.example").error


def test_invalid_email_is_refused(run_cli, project):
    assert "email 'anna' is invalid" in add_user(run_cli, "anna").error


def test_unknown_organization_is_refused(run_cli):
    assert "organization other not found" in add_user(run_cli, organization="other").error


def test_update_changes_only_the_given_values(run_cli, operator):
    run_cli("user update olga@acme.example --role lead --language en")

    assert (operator.display_name, operator.role, operator.language) == ("Olga", "lead", "en")


def test_update_without_options_is_refused(run_cli, operator):
    assert "give at least one of" in run_cli("user update olga@acme.example").error


def test_list_marks_an_expired_licence(run_cli, operator):
    run_cli("user update olga@acme.example --licence-valid-until 2020-06-30")

    assert "expired 2020-06-30" in run_cli("user list").output


def test_list_filters_by_organization(run_cli, session, operator):
    create_user(session, "Ugo", organization_id="other")

    output = run_cli("user list --organization other").output

    assert "ugo@other.example" in output
    assert "olga@acme.example" not in output


def test_revoked_licence_ends_access_at_once(run_cli, operator_client):
    run_cli("user revoke-licence olga@acme.example")

    assert operator_client.get("/projects").json()["code"] == "licence"


def test_renewed_licence_restores_access(run_cli, operator_client):
    run_cli("user revoke-licence olga@acme.example")

    run_cli("user update olga@acme.example --licence-valid-until 2099-01-01")

    assert operator_client.get("/projects").status_code == 200


def test_removed_user_loses_access(run_cli, operator_client):
    run_cli("user remove olga@acme.example")

    assert operator_client.get("/projects").status_code == 403


def test_removed_user_remains_the_author_of_their_objects(run_cli, session, hydrants, project, create_client, operator):
    create_object(create_client(operator), hydrants)
    colleague = create_user(session, "Carla", [project])

    run_cli("user remove olga@acme.example")

    assert pull_page(create_client(colleague))["objects"][0]["createdBy"] == "Olga"


def test_user_added_again_can_use_another_google_account(run_cli, project, client):
    add_user(run_cli)
    sign_in(client, "subject-1")
    run_cli("user remove anna@acme.example")

    add_user(run_cli)

    assert sign_in(client, "subject-2").status_code == 200


def test_user_added_again_has_no_memberships(run_cli, operator):
    run_cli("user remove olga@acme.example")

    add_user(run_cli, "olga@acme.example")

    assert run_cli("member list water").output == "No users.\n"


def test_added_member_sees_the_project(run_cli, session, operator_client):
    create_project(session, "parks")

    run_cli("member add parks olga@acme.example")

    assert {project["id"] for project in operator_client.get("/projects").json()} == {"water", "parks"}


def test_removed_member_no_longer_sees_the_project(run_cli, operator_client):
    run_cli("member remove water olga@acme.example")

    assert operator_client.get("/projects").json() == []


def test_user_of_another_organization_cannot_become_a_member(run_cli, session, project):
    create_user(session, "Ugo", organization_id="other")

    assert "belongs to organization other" in run_cli("member add water ugo@other.example").error
