import gzip
import sqlite3
from contextlib import closing

import pytest

from caposaldo.basemaps.summary import compute_tile_index
from tests.support.api import build_image

ZOOM = 14
X, Y = compute_tile_index(11.05, 46.05, ZOOM)
TMS_ROW = 2**ZOOM - 1 - Y
PNG = build_image((256, 256), "PNG")
TILE_URL = f"/tiles/water/{ZOOM}/{X}/{Y}.png"


@pytest.fixture
def import_tiles(run_cli, project, tmp_path):
    def import_tiles(tiles, **metadata):
        path = tmp_path / "map #1?.mbtiles"
        path.unlink(missing_ok=True)
        with closing(sqlite3.connect(path)) as connection, connection:
            connection.execute("CREATE TABLE metadata (name, value)")
            connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
            connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
            connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", tiles)
        return run_cli(f"basemap import water '{path}'")

    return import_tiles


def test_tms_row_is_served_at_its_xyz_address(import_tiles, operator_client):
    import_tiles([(ZOOM, X, TMS_ROW, PNG)])

    assert operator_client.get(TILE_URL).content == PNG


def test_attribution_becomes_plain_text(import_tiles, operator_client):
    import_tiles([(ZOOM, X, TMS_ROW, PNG)], attribution='&copy; <a href="https://maps.example">Comune</a>')

    assert operator_client.get("/projects/water/basemap").json()["attribution"] == "© Comune"


def test_second_import_replaces_the_tiles(import_tiles, operator_client):
    import_tiles([(ZOOM, X, TMS_ROW, PNG)])

    import_tiles([(ZOOM, X + 1, TMS_ROW, PNG)])

    assert operator_client.get(TILE_URL).status_code == 404


def test_zoom_levels_that_the_app_cannot_download_are_skipped(import_tiles):
    assert "Tiles: 1 imported" in import_tiles([(ZOOM, X, TMS_ROW, PNG), (0, 0, 0, PNG)]).output


@pytest.mark.parametrize(
    ("tiles", "expected_error"),
    [
        ([(ZOOM, X, TMS_ROW, gzip.compress(b"layers"))], "holds vector tiles"),
        ([(ZOOM, X, TMS_ROW, build_image())], "is not a PNG image"),
        ([(ZOOM, X, TMS_ROW, None)], "is not a PNG image"),
        ([(ZOOM, X, TMS_ROW, PNG[:-20])], "truncated PNG"),
        ([(ZOOM, X, 2**ZOOM, PNG)], "outside the tile grid"),
        ([(ZOOM, X, TMS_ROW, PNG)] * 2, "two tiles with the same"),
        ([(ZOOM, X, Y, PNG)], "lies inside the extent"),
        ([], "has no tiles at zoom 10 to 18"),
    ],
)
def test_invalid_tiles_are_refused_and_the_basemap_stays(import_tiles, operator_client, tiles, expected_error):
    import_tiles([(ZOOM, X, TMS_ROW, PNG)])

    result = import_tiles(tiles)

    assert expected_error in result.error
    assert operator_client.get(TILE_URL).content == PNG


def test_uncompressed_vector_tiles_are_recognized_by_their_format(import_tiles):
    assert "holds vector tiles" in import_tiles([(ZOOM, X, TMS_ROW, b"layers")], format="pbf").error


def test_file_that_is_not_sqlite_is_refused(run_cli, project, tmp_path):
    path = tmp_path / "map.mbtiles"
    path.write_bytes(PNG)

    assert "is not a readable MBTiles file" in run_cli(f"basemap import water {path}").error
