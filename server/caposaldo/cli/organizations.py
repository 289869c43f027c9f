from typing import Annotated

import typer

from caposaldo.admin import organizations
from caposaldo.cli.context import open_session
from caposaldo.cli.output import print_line, print_table

app = typer.Typer(help="Create, rename and list organizations.")

OrganizationArgument = Annotated[str, typer.Argument(metavar="ID", help="A short id, such as comune.")]
NameOption = Annotated[str, typer.Option(help="The name that the app shows.")]


@app.command("create")
def create_organization(organization_id: OrganizationArgument, name: NameOption) -> None:
    """Create an organization."""
    with open_session() as session:
        organizations.create_organization(session, organization_id, name)
    print_line(f"Created organization {organization_id}.")


@app.command("rename")
def rename_organization(organization_id: OrganizationArgument, name: NameOption) -> None:
    """Change an organization's name."""
    with open_session() as session:
        organizations.rename_organization(session, organization_id, name)
    print_line(f"Renamed organization {organization_id}.")


@app.command("list")
def list_organizations() -> None:
    """List the organizations."""
    with open_session() as session:
        rows = [(organization.id, organization.name) for organization in organizations.list_organizations(session)]
    print_table(["Id", "Name"], rows, "No organizations.")
