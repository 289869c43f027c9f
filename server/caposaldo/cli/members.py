import typer

from caposaldo.admin import members
from caposaldo.admin.projects import get_project
from caposaldo.cli.context import EmailArgument, ProjectArgument, open_session
from caposaldo.cli.output import print_line
from caposaldo.cli.users import print_users

app = typer.Typer(help="Grant and revoke access to a project.")


@app.command("add")
def add_member(project_id: ProjectArgument, email: EmailArgument) -> None:
    """Grant a user access to a project."""
    with open_session() as session:
        members.add_member(session, get_project(session, project_id), email)
    print_line(f"{email} is a member of {project_id}.")


@app.command("remove")
def remove_member(project_id: ProjectArgument, email: EmailArgument) -> None:
    """Revoke a user's access. Work that is not yet synced stays on their phone."""
    with open_session() as session:
        members.remove_member(session, get_project(session, project_id), email)
    print_line(f"Removed {email} from {project_id}.")


@app.command("list")
def list_members(project_id: ProjectArgument) -> None:
    """List a project's members."""
    with open_session() as session:
        print_users(members.list_members(session, get_project(session, project_id)))
