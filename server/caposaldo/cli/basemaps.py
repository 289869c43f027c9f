from pathlib import Path
from typing import Annotated

import typer

from caposaldo.admin.projects import get_project
from caposaldo.basemaps.importing import import_basemap
from caposaldo.cli.context import ProjectArgument, open_session
from caposaldo.cli.output import print_line, print_table, show_progress

app = typer.Typer(help="Load the map that phones download.")


@app.command("import")
def import_basemap_file(
    project_id: ProjectArgument,
    path: Annotated[Path, typer.Argument(metavar="FILE.mbtiles", exists=True, dir_okay=False)],
) -> None:
    """Replace a project's basemap with the PNG tiles of an MBTiles file."""
    with open_session() as session, show_progress("Importing tiles") as report_progress:
        tile_counts = import_basemap(session, get_project(session, project_id), path, report_progress)
    print_table(["Zoom", "Tiles"], sorted(tile_counts.items()))
    print_line(f"Tiles: {tile_counts.total()} imported.")
