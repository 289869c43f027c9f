import subprocess
import sys

import pytest

from caposaldo.cli.output import print_table
from tests.support.databases import create_temporary_database


def test_no_arguments_lists_the_command_groups(run_cli):
    result = run_cli("")

    assert result.status == 0
    assert "api-key" in result.output


@pytest.mark.parametrize(
    ("command_line", "expected_error"),
    [
        ("users list", "No such command 'users'"),
        ("organization create acme", "Missing option '--name'"),
        ("user update a@acme.example --role chief", "'chief'"),
        ("user update a@acme.example --licence-valid-until 31/12/2030", "in the form YYYY-MM-DD"),
        ("object import water hydrants.csv", "Usage: caposaldo object import"),
        ("project apply absent.yaml", "absent.yaml"),
        ("member list absent", "project absent not found"),
        ("member list citt\udce0", "is not valid utf-8 text"),
        ("organization create 'a b' --name Acme", "id 'a b' must be"),
        ("organization create acme --name ' '", "must be one line"),
    ],
)
def test_mistake_gives_one_line_and_a_non_zero_status(run_cli, command_line, expected_error):
    result = run_cli(command_line)

    assert result.status != 0
    assert expected_error in result.error
    assert len(result.error.splitlines()) == 1


def test_missing_database_url_is_named(run_cli, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert "DATABASE_URL is not set" in run_cli("user list").error


def test_unreachable_database_gives_one_line_without_the_password(run_cli, monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://office:hidden-password@/caposaldo?host={tmp_path}")

    result = run_cli("user list")

    assert result.error.startswith("Error: the database at DATABASE_URL failed")
    assert len(result.error.splitlines()) == 1
    assert "hidden-password" not in result.error


def test_empty_database_asks_for_migration(run_cli, monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        assert "caposaldo database migrate" in run_cli("user list").error


def test_migrate_prepares_an_empty_database(run_cli, monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        run_cli("database migrate")

        assert run_cli("user list").output == "No users.\n"


def test_renew_epochs_changes_the_epoch_that_devices_read(run_cli, operator_client):
    old_epoch = operator_client.get("/projects/water/schema").json()["epoch"]

    run_cli("database renew-epochs")

    assert operator_client.get("/projects/water/schema").json()["epoch"] != old_epoch


def test_organization_name_is_not_read_as_markup(run_cli):
    run_cli("organization create acme --name '[/bold] :smile: [red]Acme'")

    assert "[/bold] :smile: [red]Acme" in run_cli("organization list").output


def test_organization_is_not_created_twice(run_cli, project):
    assert "organization acme already exists" in run_cli("organization create acme --name Other").error


def test_renamed_organization_is_listed_with_its_new_name(run_cli, project):
    run_cli("organization rename acme --name 'Acque Nuove'")

    assert "Acque Nuove" in run_cli("organization list").output


def test_table_drops_terminal_escape_characters(capsys):
    print_table(["Title"], [["\x1b[2Jcleared"]])

    assert "\x1b" not in capsys.readouterr().out


def test_user_commands_do_not_import_the_web_framework_or_the_job_queue():
    code = "import sys, caposaldo.cli.main, caposaldo.cli.users; print({'fastapi', 'celery'} & set(sys.modules))"

    assert subprocess.check_output([sys.executable, "-c", code], text=True) == "set()\n"
