import pytest
from pyproj import Geod

from caposaldo.core.errors import InputError
from tests.support.exchange import find_row_errors, import_file, list_geometries, write_dataset, write_text

# 11.05, 46.05 as PostGIS converts it to Gauss-Boaga, with the EPSG datum shift for mainland Italy.
EASTING, NORTHING = 1658622.9918, 5101666.5730


@pytest.fixture
def path(tmp_path):
    return tmp_path / "sample.csv"


def compute_error_meters(session, layer):
    [point] = list_geometries(session, layer)
    return Geod(ellps="WGS84").inv(point.x, point.y, 11.05, 46.05)[2]


@pytest.mark.parametrize("name", ["sample.shp", "sample.gpkg"])
def test_gauss_boaga_gets_its_datum_shift(session, hydrants, tmp_path, name):
    path = write_dataset(tmp_path / name, [f"POINT ({EASTING} {NORTHING})"], {"code": ["A"]}, crs="EPSG:3003")

    import_file(session, hydrants, path)

    assert compute_error_meters(session, hydrants) < 0.01


def test_options_name_the_columns_and_their_system(session, hydrants, path):
    write_text(path, "code,first,second", f"A,{NORTHING},{EASTING}")

    import_file(session, hydrants, path, crs="EPSG:3003", x_field="second", y_field="FIRST")

    assert compute_error_meters(session, hydrants) < 0.01


def test_shapefile_without_projection_file_asks_for_crs(session, hydrants, tmp_path):
    path = write_dataset(tmp_path / "a.shp", [f"POINT ({EASTING} {NORTHING})"], {"code": ["A"]}, crs="EPSG:3003")
    path.with_suffix(".prj").unlink()

    with pytest.raises(InputError, match=r"without a coordinate system\. Pass --crs"):
        import_file(session, hydrants, path)


@pytest.mark.parametrize(
    ("crs", "message"),
    [
        ("EPSG:32632", "no position is near the project"),
        ("EPSG:4326", "are not degrees"),
        ("EPSG:999999", "Unknown coordinate system"),
        ("+proj=tmerc +lon_0=9 +k=0.9996 +x_0=1500000 +ellps=intl", "no known conversion"),
    ],
)
def test_wrong_crs_gets_its_cause(session, hydrants, path, crs, message):
    with pytest.raises(InputError, match=message):
        import_file(session, hydrants, write_text(path, "code,x,y", f"A,{EASTING},{NORTHING}"), crs=crs)


def test_swapped_columns_are_named_as_the_cause(session, hydrants, path):
    with pytest.raises(InputError, match="x and y are swapped"):
        import_file(session, hydrants, write_text(path, "code,x,y", "A,46.05,11.05"))


def test_single_swapped_or_distant_rows_are_row_errors(session, hydrants, path):
    write_text(path, "code,x,y", "A,11.05,46.05", "B,46.05,11.05", "C,11.05,47.1", "D,11.05,4605")

    assert [(row_number, cause.split(";")[0]) for row_number, _, cause in find_row_errors(session, hydrants, path)] == [
        (3, "x and y are swapped"),
        (4, "the position is 111 km from the project"),
        (5, "the position is not on the globe"),
    ]


def test_distant_position_is_accepted_on_request(session, hydrants, path):
    result = import_file(session, hydrants, write_text(path, "code,x,y", "A,12.5,41.9"), allow_outside_extent=True)

    assert result.created_count == 1
