from typing import Annotated

import typer

from caposaldo.admin import history
from caposaldo.admin.projects import get_project
from caposaldo.cli.context import ProjectArgument, open_session
from caposaldo.cli.exports import export_object_file
from caposaldo.cli.imports import import_object_file
from caposaldo.cli.output import print_line, print_table

app = typer.Typer(help="Import, export, inspect and restore objects.")
app.command("import")(import_object_file)
app.command("export")(export_object_file)

ObjectArgument = Annotated[
    str, typer.Argument(metavar="OBJECT", help="The object's id, or the value of its layer's titleField.")
]


@app.command("history")
def show_history(project_id: ProjectArgument, reference: ObjectArgument) -> None:
    """List every version of an object, with its author and its changes."""
    with open_session() as session:
        feature_object = history.find_object(session, get_project(session, project_id), reference)
        entries = history.list_history(session, feature_object)
    print_line(f"Object {feature_object.id} in layer {feature_object.layer_id}")
    rows = [(entry.version, entry.updated_at, entry.author_name, "; ".join(entry.changes)) for entry in entries]
    print_table(["Version", "Date", "Author", "Changes"], rows)


@app.command("deleted")
def list_deleted_objects(project_id: ProjectArgument) -> None:
    """List a project's deleted objects, latest first."""
    with open_session() as session:
        rows = [
            (
                tombstone.id,
                layer.key,
                tombstone.attributes.get(layer.title_field or ""),
                tombstone.updated_at,
                tombstone.updated_by_name,
            )
            for tombstone, layer in history.list_deleted_objects(session, get_project(session, project_id))
        ]
    print_table(["Id", "Layer", "Title", "Deleted", "By"], rows, "No deleted objects.")


@app.command("restore")
def restore_object(
    project_id: ProjectArgument,
    reference: ObjectArgument,
    version: Annotated[
        int | None, typer.Option(help="The version to bring back. Optional for a deleted object.")
    ] = None,
) -> None:
    """Undo a delete or an overwrite by saving an earlier version as the newest."""
    with open_session() as session:
        feature_object = history.find_object(session, get_project(session, project_id), reference)
        new_version = history.restore_object(session, feature_object, version)
    print_line(f"Restored object {feature_object.id} as version {new_version}.")
