"""The cases that the app's tests also run, sent through the API."""

import json
from pathlib import Path

import pytest

from tests.support.api import build_write, pull_page
from tests.support.factories import build_field, create_layer

CASES = json.loads((Path(__file__).parents[1] / "fixtures" / "validation-cases.json").read_text(encoding="utf-8"))
LAYER_TYPES = {"Point": "point", "LineString": "line", "Polygon": "polygon"}
SERVER_ONLY_GEOMETRY_CASES = [
    ("point", {"type": "Point", "coordinates": [181, 46]}, "invalidCoordinate"),
    ("point", {"type": "Point", "coordinates": [11, -90.5]}, "invalidCoordinate"),
    ("point", {"type": "Point", "coordinates": [1e308, 46]}, "invalidCoordinate"),
    ("point", {"type": "Point", "coordinates": [float("nan"), 46]}, "invalidRequest"),
    ("point", {"type": "Point", "coordinates": ["11", "46"]}, "invalidRequest"),
    ("point", {"type": "MultiPoint", "coordinates": [[11, 46]]}, "invalidRequest"),
    ("line", {"type": "Point", "coordinates": [11, 46]}, "geometryTypeMismatch"),
    ("line", {"type": "LineString", "coordinates": [[11, 46], [11.0000000001, 46]]}, "tooFewVertices"),
    ("polygon", {"type": "Polygon", "coordinates": []}, "tooFewVertices"),
    ("polygon", {"type": "Polygon", "coordinates": [[[11, 46], [12, 46], [12, 47], [11, 47]]]}, "unclosedRing"),
]


def get_case_name(case):
    return case["name"]


def get_error_code(client, body):
    # json.dumps writes NaN and unpaired surrogates, which the HTTP client refuses to encode.
    response = client.post("/sync/objects", content=json.dumps(body), headers={"Content-Type": "application/json"})
    assert response.status_code in (200, 422)
    return response.json().get("code")


@pytest.mark.parametrize("case", CASES["attributes"], ids=get_case_name)
def test_attribute_case(case, operator_client, session, project):
    options = dict(case["field"])
    layer = create_layer(session, project, "cases", fields=[build_field("value", options.pop("type"), **options)])
    value = float(case["value"]["number"]) if isinstance(case["value"], dict) else case["value"]

    code = get_error_code(operator_client, build_write(layer, attributes={"value": value}))

    assert code == case["code"]
    stored_values = [stored["attributes"]["value"] for stored in pull_page(operator_client)["objects"]]
    assert stored_values == ([] if code else [value])


@pytest.mark.parametrize("case", CASES["geometries"], ids=get_case_name)
def test_geometry_case(case, operator_client, session, project):
    layer = create_layer(session, project, "cases", LAYER_TYPES[case["geometry"]["type"]])

    code = get_error_code(operator_client, build_write(layer, geometry=case["geometry"]))

    assert code == case["code"]
    stored_geometries = [stored["geometry"] for stored in pull_page(operator_client)["objects"]]
    assert stored_geometries == ([] if code else [case["geometry"]])


@pytest.mark.parametrize(("layer_type", "geometry", "expected_code"), SERVER_ONLY_GEOMETRY_CASES)
def test_geometry_that_the_app_cannot_draw(layer_type, geometry, expected_code, operator_client, session, project):
    layer = create_layer(session, project, "cases", layer_type)

    assert get_error_code(operator_client, build_write(layer, geometry=geometry)) == expected_code


@pytest.mark.parametrize(
    ("key", "expected_code"),
    [("colour", "unknownField"), ("nul\0", "unknownField"), ("surrogate\ud83d", "invalidRequest")],
    ids=ascii,
)
def test_unknown_attribute_key_is_rejected(key, expected_code, operator_client, hydrants):
    body = build_write(hydrants, attributes={"code": "A", key: "red"})

    assert get_error_code(operator_client, body) == expected_code
