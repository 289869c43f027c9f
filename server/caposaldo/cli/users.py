from collections.abc import Sequence
from datetime import date
from typing import Annotated

import typer

from caposaldo.admin import users
from caposaldo.auth.models import Language, Role, User
from caposaldo.cli.context import EmailArgument, open_session
from caposaldo.cli.output import print_line, print_table
from caposaldo.core.database import get_current_time
from caposaldo.core.errors import InputError
from caposaldo.core.time_zone import get_office_date

app = typer.Typer(help="Manage users, their roles and their licences.")


def _parse_day(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError:
        raise InputError(f"--licence-valid-until {text!r} is not a date in the form YYYY-MM-DD") from None


_NAME_OPTION = typer.Option(help="The name that colleagues see.")
_ROLE_OPTION = typer.Option(help="A lead also sees the team's sync status.")
_LANGUAGE_OPTION = typer.Option(help="The language of the user's mail.")
_LICENCE_OPTION = typer.Option(parser=_parse_day, metavar="YYYY-MM-DD", help="The licence's last valid day.")


@app.command("add")
def add_user(
    email: EmailArgument,
    organization: Annotated[str, typer.Option(metavar="ID", help="The organization's id.")],
    name: Annotated[str, _NAME_OPTION],
    role: Annotated[Role, _ROLE_OPTION],
    licence_valid_until: Annotated[date, _LICENCE_OPTION],
    language: Annotated[Language, _LANGUAGE_OPTION] = "it",
) -> None:
    """Add a user. The worker mails the invitation."""
    with open_session() as session:
        user = users.add_user(
            session,
            email=email,
            organization_id=organization,
            name=name,
            role=role,
            licence_last_day=licence_valid_until,
            language=language,
        )
    print_line(f"Added user {user.email}. Licence: {_describe_licence(user)}.")


@app.command("update")
def update_user(
    email: EmailArgument,
    name: Annotated[str | None, _NAME_OPTION] = None,
    role: Annotated[Role | None, _ROLE_OPTION] = None,
    licence_valid_until: Annotated[date | None, _LICENCE_OPTION] = None,
    language: Annotated[Language | None, _LANGUAGE_OPTION] = None,
) -> None:
    """Change a user's name, role, licence or language."""
    if all(value is None for value in (name, role, licence_valid_until, language)):
        raise InputError("give at least one of --name, --role, --licence-valid-until and --language")
    with open_session() as session:
        user = users.update_user(
            session, email, name=name, role=role, licence_last_day=licence_valid_until, language=language
        )
    print_users([user])


@app.command("revoke-licence")
def revoke_licence(email: EmailArgument) -> None:
    """End a user's licence now. Work that is not yet synced stays on their phone."""
    with open_session() as session:
        user = users.revoke_licence(session, email)
    print_line(f"Revoked the licence of {user.email}.")


@app.command("remove")
def remove_user(email: EmailArgument) -> None:
    """Remove a user and their memberships. Their objects stay."""
    with open_session() as session:
        user = users.remove_user(session, email)
    print_line(f"Removed user {user.email}.")


@app.command("list")
def list_users(
    organization: Annotated[str | None, typer.Option(metavar="ID", help="Only this organization.")] = None,
) -> None:
    """List users with their roles and licences."""
    with open_session() as session:
        print_users(users.list_users(session, organization))


def print_users(listed_users: Sequence[User]) -> None:
    rows = [
        (user.email, user.display_name, user.organization_id, user.role, user.language, _describe_licence(user))
        for user in listed_users
    ]
    print_table(["Email", "Name", "Organization", "Role", "Language", "Licence"], rows, "No users.")


def _describe_licence(user: User) -> str:
    if user.licence_valid_until is None:
        return "none"
    state = "valid until" if user.licence_valid_until > get_current_time() else "expired"
    return f"{state} {get_office_date(user.licence_valid_until)}"
