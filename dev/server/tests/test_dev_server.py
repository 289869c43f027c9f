import os
import subprocess
import sys

import pytest
from fastapi.testclient import TestClient

from caposaldo.basemaps.summary import compute_tile_index
from caposaldo.core.database import migrate_database
from dev.server.app import create_dev_app
from dev.server.seed import seed_demo_data
from dev.server.settings import DATA_DIRECTORY, DevSettings
from dev.server.town.coordinates import CENTER_LATITUDE, CENTER_LONGITUDE, EXTENT
from tests.support.databases import create_temporary_database

OPERATOR = "giulia.ferrari"


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        seed_demo_data(url)
        yield url


@pytest.fixture
def client(database_url, tmp_path):
    with TestClient(create_dev_app(DevSettings(database_url=database_url, media_url=str(tmp_path)))) as client:
        yield client


def sign_in(client, username):
    response = client.post("/auth/google", json={"idToken": f"dev:{username}@valserena.example"})
    client.headers["Authorization"] = f"Bearer {response.json().get('token')}"
    return response


@pytest.mark.parametrize(("username", "expected_count"), [(OPERATOR, 3), ("marco.bianchi", 3), ("sara.moretti", 0)])
def test_demo_account_sees_its_projects(client, username, expected_count):
    sign_in(client, username)

    assert len(client.get("/projects").json()) == expected_count


def test_expired_demo_account_is_refused(client):
    assert sign_in(client, "paolo.conti").json()["code"] == "licence"


def test_token_without_the_dev_prefix_is_refused(client):
    assert client.post("/auth/google", json={"idToken": f"{OPERATOR}@valserena.example"}).status_code == 401


def test_second_seeding_changes_nothing(client, database_url):
    sign_in(client, OPERATOR)
    projects = client.get("/projects").json()

    seed_demo_data(database_url)

    assert client.get("/projects").json() == projects


@pytest.mark.parametrize("zoom", range(10, 19))
def test_tiles_cover_the_extent(client, zoom):
    west, south, east, north = EXTENT
    (left, top), (right, bottom) = compute_tile_index(west, north, zoom), compute_tile_index(east, south, zoom)
    sign_in(client, OPERATOR)

    zoom_levels = client.get("/projects/verde/basemap").json()["zoomLevels"]

    assert {level["zoom"]: level["tileCount"] for level in zoom_levels}[zoom] == (right - left + 1) * (bottom - top + 1)


def test_main_square_is_found_at_the_centre(client):
    sign_in(client, OPERATOR)

    result = client.get("/search", params={"q": "piazza unita 1"}).json()[0]

    assert (result["longitude"], result["latitude"]) == pytest.approx((CENTER_LONGITUDE, CENTER_LATITUDE), abs=0.001)


@pytest.mark.parametrize(("origin", "is_allowed"), [("http://localhost:8082", True), ("https://site.example", False)])
def test_cors_allows_only_loopback_origins(client, origin, is_allowed):
    response = client.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) == is_allowed


def test_unreachable_database_gives_one_line(tmp_path):
    environment = os.environ | {"DATABASE_URL": f"postgresql:///caposaldo?host={tmp_path}"}

    result = subprocess.run(
        [sys.executable, "-m", "dev.server"], cwd=DATA_DIRECTORY.parent, env=environment, capture_output=True, text=True
    )

    assert result.returncode == 1
    assert len(result.stderr.splitlines()) == 1
    assert "Start PostgreSQL" in result.stderr
