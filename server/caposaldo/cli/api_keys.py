from typing import Annotated
from uuid import UUID

import typer

from caposaldo.admin.projects import get_project
from caposaldo.api_keys import service
from caposaldo.cli.context import ProjectArgument, open_session
from caposaldo.cli.output import print_line, print_table

app = typer.Typer(help="Manage the keys with which QGIS reads a project.")


@app.command("create")
def create_api_key(
    project_id: ProjectArgument, name: Annotated[str, typer.Option(help="Who or what uses the key.")] = ""
) -> None:
    """Create a key and print it. It cannot be shown again."""
    with open_session() as session:
        key = service.create_api_key(session, get_project(session, project_id).id, name)
    print_line(key)


@app.command("list")
def list_api_keys(project_id: ProjectArgument) -> None:
    """List a project's keys."""
    with open_session() as session:
        api_keys = service.list_api_keys(session, get_project(session, project_id).id)
    print_table(["Id", "Name", "Created"], [(key.id, key.name, key.created_at) for key in api_keys], "No API keys.")


@app.command("revoke")
def revoke_api_key(
    project_id: ProjectArgument,
    key_id: Annotated[UUID, typer.Argument(metavar="KEY_ID", help="The id that `api-key list` shows.")],
) -> None:
    """Revoke a key at once."""
    with open_session() as session:
        service.revoke_api_key(session, get_project(session, project_id).id, key_id)
    print_line(f"Revoked API key {key_id}.")
