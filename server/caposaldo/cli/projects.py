from pathlib import Path
from typing import Annotated

import typer

from caposaldo.admin import projects
from caposaldo.admin.project_apply import apply_project
from caposaldo.admin.project_file import read_project_file
from caposaldo.cli.context import DryRunOption, ProjectArgument, open_session
from caposaldo.cli.output import print_line, print_table

app = typer.Typer(help="Define projects and their layers.")


@app.command("apply")
def apply_project_file(
    path: Annotated[Path, typer.Argument(metavar="FILE.yaml", exists=True, dir_okay=False)],
    dry_run: DryRunOption = False,
) -> None:
    """Create a project, or make it match its file."""
    definition = read_project_file(path)
    with open_session(dry_run) as session:
        changes = apply_project(session, definition)
    rows = [(change.subject, change.description) for change in changes]
    print_table(["Item", "Change"], rows, f"Project {definition.id} is up to date.")
    if dry_run:
        print_line("Dry run: nothing was stored.")


@app.command("list")
def list_projects() -> None:
    """List the projects."""
    with open_session() as session:
        rows = [
            (project.id, project.name, project.organization_id, project.object_count, project.updated_at)
            for project in projects.list_projects(session)
        ]
    print_table(["Id", "Name", "Organization", "Objects", "Definition changed"], rows, "No projects.")


@app.command("layers")
def list_layers(project_id: ProjectArgument) -> None:
    """List a project's layers, with their versions and fields."""
    with open_session() as session:
        layers = projects.list_layers(session, projects.get_project(session, project_id))
    rows = [
        (
            _mark_archived(layer.key, layer.archived),
            layer.name,
            layer.geometry_type,
            layer.version,
            ", ".join(_mark_archived(field.key, field.archived) for field in layer.fields),
        )
        for layer in layers
    ]
    print_table(["Key", "Name", "Geometry", "Version", "Fields"], rows, "No layers.")


def _mark_archived(key: str, archived: bool) -> str:
    return f"{key} (archived)" if archived else key
