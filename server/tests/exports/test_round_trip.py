import pytest
import shapely
from pyproj import Geod

from tests.support.api import create_object
from tests.support.exchange import export_file, import_file, list_attributes, list_geometries
from tests.support.factories import build_field, build_standard_fields, create_layer

SUFFIXES = [".gpkg", ".geojson", ".csv", ".xlsx", ".zip"]
RING = [[11.051234567, 46.05], [11.06, 46.051234567], [11.06, 46.06], [11.051234567, 46.05]]
HOLE = [[11.058, 46.053], [11.059, 46.053], [11.059, 46.054], [11.058, 46.053]]
GEOMETRIES = {
    "point": {"type": "Point", "coordinates": RING[0]},
    "line": {"type": "LineString", "coordinates": RING[:3]},
    "polygon": {"type": "Polygon", "coordinates": [RING, HOLE]},
}
TEXTS = [
    "007",
    "=1+1",
    "'=1+1",
    "-5",
    "@a",
    '="007"',
    "a;=1;'-2\n+3",
    'a,"b";c',
    "one\ntwo",
    "città 🚒",
    "[1]",
    "2024-01-01",
    "#N/A",
    "1.234",
    "<r>a&b</r>",
    "_x0041_",
    "a\x1bb\r\nc",
]
ATTRIBUTE_ROWS = [
    {"code": "A", "kind": "pillar", "pressure": 1.234, "couplings": 0, "inspected": "1899-03-29", "accessible": False},
    {"code": "B", "pressure": 3, "inspected": "2024-02-01", "accessible": True, "serial": 2**53 - 1},
    *({"code": text} for text in TEXTS),
]

pytestmark = pytest.mark.usefixtures("command_environment")


@pytest.fixture
def copy_through_file(session, project, operator_client, tmp_path):
    """Fills a layer, exports it, and imports the file into an empty layer. Returns both layers."""

    def copy_through_file(suffix, fields, attribute_rows, geometry_type="point", crs="EPSG:4326"):
        source, copy = (create_layer(session, project, key, geometry_type, fields) for key in ("source", "copy"))
        for attributes in attribute_rows:
            create_object(operator_client, source, attributes=attributes, geometry=GEOMETRIES[geometry_type])
        import_file(session, copy, export_file(session, [source], tmp_path / f"export{suffix}", crs))
        return source, copy

    return copy_through_file


@pytest.mark.parametrize("suffix", SUFFIXES)
def test_attributes_survive(session, copy_through_file, suffix):
    source, copy = copy_through_file(
        suffix, [*build_standard_fields(), build_field("serial", "integer")], ATTRIBUTE_ROWS
    )

    assert list_attributes(session, copy) == list_attributes(session, source)


@pytest.mark.parametrize("suffix", SUFFIXES[:4])
@pytest.mark.parametrize("crs", ["EPSG:4326", "EPSG:3003", "EPSG:4265"])
@pytest.mark.parametrize("geometry_type", GEOMETRIES)
def test_positions_survive_within_one_centimetre(session, copy_through_file, suffix, crs, geometry_type):
    layers = copy_through_file(suffix, build_standard_fields(), [{"code": "A"}], geometry_type, crs)

    original, copied = (shapely.get_coordinates(list_geometries(session, layer)).T for layer in layers)
    assert Geod(ellps="WGS84").inv(*original, *copied)[2].max() < 0.01


@pytest.mark.parametrize("suffix", SUFFIXES[:4])
@pytest.mark.parametrize("crs", ["EPSG:4326", "EPSG:3003"])
def test_fields_named_like_system_columns_survive(session, copy_through_file, suffix, crs):
    keys = ["id", "FID", "geom", "version", "created_by", "longitude", "latitude", "x", "y", "wkt", "crs"]
    attributes = {key: f"my {key}" for key in keys}

    _, copy = copy_through_file(suffix, [build_field(key, "text") for key in keys], [attributes], crs=crs)

    assert list_attributes(session, copy) == [attributes]
