"""GDAL, which pyogrio bundles, reads the service over HTTP on loopback."""

import socket
from threading import Thread

import pyogrio
import pytest
import uvicorn

from caposaldo.main import create_app
from tests.conftest import verify_test_token
from tests.support.api import create_object
from tests.support.factories import build_field, create_layer


@pytest.fixture(scope="module")
def server_url(settings):
    server = uvicorn.Server(uvicorn.Config(create_app(settings, verify_test_token), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def read_collection(server_url, api_key):
    def read_collection(layer, **options):
        url = f"OAPIF:{server_url}/ogc/water"
        return pyogrio.read_arrow(url, layer=layer.key, USERPWD=f"gdal:{api_key}", PAGE_SIZE="2", **options)[1]

    return read_collection


def test_fields_have_their_types_even_without_values(read_collection, operator_client, hydrants):
    create_object(operator_client, hydrants)

    schema = read_collection(hydrants).schema

    types = [str(schema.field(key).type) for key in ("code", "pressure", "couplings", "inspected", "accessible")]
    assert types == ["string", "double", "int32", "date32[day]", "bool"]


def test_all_pages_are_copied(read_collection, operator_client, hydrants):
    object_ids = [create_object(operator_client, hydrants) for _ in range(5)]

    assert read_collection(hydrants)["id"].to_pylist() == sorted(object_ids)


def test_bbox_filters(read_collection, operator_client, hydrants):
    create_object(operator_client, hydrants, geometry={"type": "Point", "coordinates": [11.01, 46.01]})
    object_id = create_object(operator_client, hydrants)

    assert read_collection(hydrants, bbox=(11.04, 46.04, 11.06, 46.06))["id"].to_pylist() == [object_id]


def test_integer_beyond_32_bits_is_not_clamped(session, project, read_collection, operator_client):
    layer = create_layer(session, project, "meters", fields=[build_field("serial", "integer")])
    create_object(operator_client, layer, attributes={"serial": 9_876_543_210})

    assert read_collection(layer)["serial"].to_pylist() == [9_876_543_210]
