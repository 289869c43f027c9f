import pytest

from caposaldo.tables import Basemap, Tile
from tests.support.factories import save_row


@pytest.fixture
def basemap(session, project):
    save_row(session, Basemap(project_id=project.id, attribution="© Acme"))
    # At zoom 12 the project's extent covers x 2173..2174 and y 1455..1457.
    for x, content in [(2173, b"west"), (2174, b"east tile"), (2175, b"outside")]:
        save_row(session, Tile(project_id=project.id, zoom=12, x=x, y=1456, content=content))


def test_summary_counts_the_tiles_in_the_extent(operator_client, basemap):
    assert operator_client.get("/projects/water/basemap").json() == {
        "attribution": "© Acme",
        "zoomLevels": [
            {"zoom": 12, "tileCount": 2, "sizeBytes": 13, "minX": 2173, "maxX": 2174, "minY": 1456, "maxY": 1456}
        ],
    }


def test_project_without_a_basemap_has_no_zoom_levels(operator_client):
    assert operator_client.get("/projects/water/basemap").json() == {"attribution": "", "zoomLevels": []}


def test_tile_is_served_as_png(operator_client, basemap):
    response = operator_client.get("/tiles/water/12/2173/1456.png")

    assert (response.content, response.headers["Content-Type"]) == (b"west", "image/png")


def test_missing_tile_returns_404(operator_client, basemap):
    assert operator_client.get("/tiles/water/12/2173/1457.png").status_code == 404
