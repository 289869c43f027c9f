import typer

from caposaldo.admin.projects import renew_epochs
from caposaldo.cli.context import open_session
from caposaldo.cli.output import print_line
from caposaldo.core.database import migrate_database
from caposaldo.core.settings import DatabaseSettings, load_settings

app = typer.Typer(help="Migrate the database, and finish a restore.")


@app.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the tables."""
    migrate_database(load_settings(DatabaseSettings).database_url)
    print_line("The database is up to date.")


@app.command("renew-epochs")
def renew_project_epochs() -> None:
    """Run after restoring a backup, so that phones send again what the backup lacks."""
    with open_session() as session:
        project_count = renew_epochs(session)
    print_line(f"Projects with a new epoch: {project_count}.")
