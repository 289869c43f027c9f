import pytest

from caposaldo.cli.imports import MAX_TABLE_ROW_COUNT
from caposaldo.cli.main import run_command
from tests.support.api import create_object, pull_page
from tests.support.exchange import list_objects, write_text

pytestmark = pytest.mark.usefixtures("command_environment")


def test_imported_object_reaches_a_device(hydrants, operator_client, tmp_path):
    path = write_text(tmp_path / "sample.csv", "code,x,y", "A,11,46")

    assert run_command(["object", "import", "water", "hydrants", str(path)]) == 0
    assert [item["attributes"] for item in pull_page(operator_client)["objects"]] == [{"code": "A"}]


def test_dry_run_stores_nothing(session, hydrants, tmp_path, capsys):
    path = write_text(tmp_path / "sample.csv", "code,x,y", "A,11,46")

    run_command(["object", "import", "water", "hydrants", str(path), "--dry-run"])

    assert "Dry run, nothing stored. Objects: 1 created" in capsys.readouterr().out
    assert list_objects(session, hydrants) == []


@pytest.mark.parametrize("row_count", [2, MAX_TABLE_ROW_COUNT + 1])
def test_failed_import_prints_every_invalid_row(hydrants, tmp_path, capsys, row_count):
    path = write_text(tmp_path / "sample.csv", "code,pressure,x,y", *["A,high,11,46"] * row_count)

    assert run_command(["object", "import", "water", "hydrants", str(path)]) == 1
    assert capsys.readouterr().out.count("'high' is not a number") == row_count


@pytest.mark.parametrize(
    ("options", "expected_line", "expected_counts"),
    [
        ([], "kept 5 from a phone; the file has 4.5", "1 kept, 0 replaced"),
        (["--overwrite-phone-edits"], "replaced 5 from a phone; the file has 4.5", "0 kept, 1 replaced"),
    ],
)
def test_import_reports_each_value_from_a_phone_that_differs(
    hydrants, operator_client, tmp_path, capsys, options, expected_line, expected_counts
):
    create_object(operator_client, hydrants, attributes={"code": "A", "pressure": 5})
    path = write_text(tmp_path / "sample.csv", "code,Pressure", "A,4.5")

    run_command(["object", "import", "water", "hydrants", str(path), "--key-field", "code", "--dry-run", *options])

    lines = capsys.readouterr().out.splitlines()
    assert lines[0] == f"Row 2, key 'A', column 'Pressure': {expected_line}"
    assert lines[-1].endswith(f"Values from phones that differ from the file: {expected_counts}.")


def test_overwrite_option_without_a_key_field_is_refused(hydrants, tmp_path, capsys):
    path = write_text(tmp_path / "sample.csv", "code,x,y", "A,11,46")

    run_command(["object", "import", "water", "hydrants", str(path), "--overwrite-phone-edits"])

    assert "--overwrite-phone-edits needs --key-field" in capsys.readouterr().err


def test_unknown_layer_lists_the_layers(hydrants, tmp_path, capsys):
    run_command(["object", "import", "water", "valves", str(write_text(tmp_path / "sample.csv", "code"))])

    assert "no layer 'valves'; its layers are: hydrants" in capsys.readouterr().err


def test_imported_address_is_found_by_search(operator_client, tmp_path):
    path = write_text(tmp_path / "a.csv", "Via;Civico;Comune;Lon;Lat", "Piazza Unità;1/A;Borgo;11,05;46,05")

    run_command(["address", "import", "water", str(path)])

    [address] = operator_client.get("/search", params={"q": "piazza unita"}).json()
    assert "Piazza Unità 1/A" in address["label"]
    assert (address["longitude"], address["latitude"]) == (11.05, 46.05)


@pytest.mark.parametrize("command", [["object", "import", "water", "hydrants"], ["address", "import", "water"]])
def test_both_commands_accept_the_source_options(hydrants, tmp_path, command):
    path = write_text(tmp_path / "sample.csv", "code;street;a;b", "A;Via Roma;658.600;5.101.600")
    options = ["--x-field", "a", "--y-field", "b", "--crs", "EPSG:32632", "--decimal-separator", ","]

    assert run_command([*command, str(path), *options]) == 0


def test_invalid_address_file_keeps_the_earlier_addresses(operator_client, tmp_path):
    run_command(["address", "import", "water", str(write_text(tmp_path / "a.csv", "street,x,y", "Via Roma,11,46"))])

    status = run_command(["address", "import", "water", str(write_text(tmp_path / "b.csv", "street,x,y", ",11,46"))])

    assert status == 1
    assert len(operator_client.get("/search", params={"q": "via roma"}).json()) == 1
