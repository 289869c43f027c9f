import pytest

from caposaldo.core.limits import MAX_PAGE_SIZE
from caposaldo.objects.schemas import ObjectPage
from tests.support.api import create_id, create_object, pull_page, push_relation, update_object
from tests.support.factories import create_layer, create_project, create_user


def get_object_ids(page):
    return {stored["serverId"] for stored in page["objects"]}


def test_page_matches_its_response_model(create_client, session, project, hydrants, pipes, zones):
    client = create_client(create_user(session, 'Nicolò"\\D', [project]))
    hydrant_id = create_object(client, hydrants, attachmentIds=[create_id()], gpsAccuracyMeters=2.5)
    push_relation(client, hydrant_id, create_object(client, pipes))
    create_object(client, zones)

    page = pull_page(client)

    serialized = ObjectPage.model_validate(page).model_dump(mode="json")
    for stored in page["objects"] + serialized["objects"]:
        del stored["updatedAt"]
    assert (len(page["objects"]), len(page["relations"])) == (3, 1)
    assert page == serialized


def test_empty_project_returns_an_empty_last_page(operator_client):
    assert pull_page(operator_client) == {"objects": [], "relations": [], "nextCursor": "0", "hasMore": False}


def test_pages_deliver_each_change_once(operator_client, hydrants):
    object_ids = [create_object(operator_client, hydrants) for _ in range(3)]
    push_relation(operator_client, object_ids[0], object_ids[1])
    object_ids.append(create_object(operator_client, hydrants))

    pages = [pull_page(operator_client, limit=2)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(operator_client, limit=2, cursor=pages[-1]["nextCursor"]))

    assert [(len(page["objects"]), len(page["relations"])) for page in pages] == [(2, 0), (1, 1), (1, 0)]
    assert set().union(*map(get_object_ids, pages)) == set(object_ids)


def test_cursor_returns_only_later_changes(operator_client, hydrants):
    changed_id = create_object(operator_client, hydrants)
    create_object(operator_client, hydrants)
    cursor = pull_page(operator_client)["nextCursor"]
    update_object(operator_client, hydrants, changed_id, 1)

    assert get_object_ids(pull_page(operator_client, cursor=cursor)) == {changed_id}


def test_page_holds_no_object_of_another_project(operator_client, create_client, session):
    other_project = create_project(session, "parks")
    other_client = create_client(create_user(session, "Paolo", [other_project]))
    create_object(other_client, create_layer(session, other_project, "trees"))

    assert pull_page(operator_client)["objects"] == []


def test_bbox_returns_the_objects_that_intersect_it(operator_client, hydrants, pipes):
    inside_id = create_object(operator_client, hydrants, geometry={"type": "Point", "coordinates": [11.09, 46.01]})
    create_object(operator_client, hydrants, geometry={"type": "Point", "coordinates": [11.01, 46.09]})
    # The line's bounding box overlaps the requested one, but the line does not.
    create_object(operator_client, pipes, geometry={"type": "LineString", "coordinates": [[11, 46], [11.1, 46.1]]})

    assert get_object_ids(pull_page(operator_client, bbox="11.08,46.0,11.1,46.02")) == {inside_id}


@pytest.mark.parametrize(
    "params",
    [{"bbox": "1,2,3"}, {"bbox": "3,2,1,4"}, {"bbox": "nan,1,2,3"}, {"cursor": "x"}, {"limit": MAX_PAGE_SIZE + 1}],
)
def test_invalid_parameter_returns_422(params, operator_client):
    response = operator_client.get("/projects/water/objects", params=params)

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")


def test_page_is_compressed(operator_client, hydrants):
    for _ in range(3):
        create_object(operator_client, hydrants)

    assert operator_client.get("/projects/water/objects").headers["Content-Encoding"] == "gzip"
