import pytest

from caposaldo.ogc.schemas import OgcFeatureCollection
from tests.support.api import create_object, delete_object, update_object
from tests.support.factories import build_field, create_layer, save_row

ITEMS = "/ogc/water/collections/hydrants/items"


def get_link(body, relation):
    return next((link["href"] for link in body["links"] if link["rel"] == relation), None)


def list_ids(body):
    return [feature["id"] for feature in body["features"]]


def test_landing_page_links_resolve(gis_client):
    links = gis_client.get("/ogc/water").json()["links"]

    statuses = {link["rel"]: gis_client.get(link["href"]).status_code for link in links}
    assert statuses == {"self": 200, "service-desc": 200, "conformance": 200, "data": 200}


def test_archived_layer_is_not_listed(session, gis_client, hydrants, pipes):
    pipes.archived = True
    save_row(session, pipes)

    assert [item["id"] for item in gis_client.get("/ogc/water/collections").json()["collections"]] == ["hydrants"]


def test_synced_object_is_there_at_once(gis_client, operator_client, hydrants):
    object_id = create_object(operator_client, hydrants, attributes={"code": 'a "b" 100%', "accessible": False})

    [feature] = OgcFeatureCollection.model_validate_json(gis_client.get(ITEMS).content).features

    assert (str(feature.id), feature.geometry["coordinates"]) == (object_id, [11.05, 46.05])
    assert feature.properties.items() >= {"code": 'a "b" 100%', "accessible": False, "pressure": None}.items()


def test_whole_value_of_a_number_field_is_written_with_a_decimal(gis_client, operator_client, hydrants):
    create_object(operator_client, hydrants, attributes={"code": "A", "pressure": 3, "couplings": 2.0})

    assert '"pressure":3.0,"couplings":2,' in gis_client.get(ITEMS).text


def test_single_feature_links_to_its_collection(gis_client, operator_client, hydrants):
    body = gis_client.get(f"{ITEMS}/{create_object(operator_client, hydrants)}").json()

    assert get_link(body, "collection").endswith("/ogc/water/collections/hydrants")


def test_deleted_object_is_gone(gis_client, operator_client, hydrants):
    delete_object(operator_client, create_object(operator_client, hydrants), 1)

    assert gis_client.get(ITEMS).json()["features"] == []


def test_paging_gives_each_object_once_despite_an_edit(gis_client, operator_client, hydrants):
    object_ids = [create_object(operator_client, hydrants) for _ in range(4)]
    first_page = gis_client.get(ITEMS, params={"limit": 2}).json()
    update_object(operator_client, hydrants, list_ids(first_page)[0], 1).raise_for_status()

    second_page = gis_client.get(get_link(first_page, "next")).json()

    assert list_ids(first_page) + list_ids(second_page) == sorted(object_ids)
    assert get_link(second_page, "next") is None


def test_first_page_counts_all_matches(gis_client, operator_client, hydrants):
    for _ in range(3):
        create_object(operator_client, hydrants)

    body = gis_client.get(ITEMS, params={"limit": 1}).json()

    assert (body["numberReturned"], body["numberMatched"]) == (1, 3)


@pytest.mark.parametrize(
    ("bbox", "expected_count"),
    [
        ("11.054,46.054,11.056,46.056", 1),
        ("11.058,46.050,11.060,46.052", 0),
        ("11.054,46.054,0,11.056,46.056,500", 1),
        ("170,40,12,50", 1),
    ],
)
def test_bbox_tests_the_geometry_and_not_its_bounds(gis_client, operator_client, pipes, bbox, expected_count):
    create_object(operator_client, pipes)

    body = gis_client.get("/ogc/water/collections/pipes/items", params={"bbox": bbox}).json()

    assert len(body["features"]) == expected_count


@pytest.mark.parametrize(
    "query", ["bbox=1,2,3", "bbox=nan,1,2,3", "bbox=1,5,2,3", "limit=0", "after=1", "datetime=today", "code=A"]
)
def test_invalid_or_unknown_parameter_is_400(gis_client, hydrants, query):
    response = gis_client.get(f"{ITEMS}?{query}")

    assert (response.status_code, response.json()["code"]) == (400, "invalidRequest")


@pytest.mark.parametrize("query", ["limit=999999", "datetime=2024-01-01T00:00:00Z/..", "f=json"])
def test_standard_parameter_is_accepted(gis_client, hydrants, query):
    assert gis_client.get(f"{ITEMS}?{query}").status_code == 200


def test_field_named_id_does_not_hide_the_object_id(session, project, gis_client, operator_client):
    layer = create_layer(session, project, "hydrants", fields=[build_field("id", "integer")])
    create_object(operator_client, layer, attributes={"id": 7})

    assert gis_client.get(ITEMS).json()["features"][0]["properties"]["id_field"] == 7
