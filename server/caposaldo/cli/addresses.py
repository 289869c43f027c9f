import typer

from caposaldo.cli.imports import import_address_file

app = typer.Typer(help="Load the addresses that the app searches.")
app.command("import")(import_address_file)
