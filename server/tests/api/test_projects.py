import pytest

from tests.support.api import create_object, delete_object, update_object
from tests.support.factories import EXTENT, build_field, create_layer, create_project, save_row


def get_project(client):
    [project] = client.get("/projects").json()
    return project


def test_list_holds_only_granted_projects(operator_client, session):
    create_project(session, "parks")

    project = get_project(operator_client)

    assert (project["id"], project["orgId"], project["extent"]) == ("water", "acme", EXTENT)


def test_object_count_follows_creations_edits_deletions_and_restores(operator_client, hydrants):
    edited_id, deleted_id, restored_id = [create_object(operator_client, hydrants) for _ in range(3)]
    update_object(operator_client, hydrants, edited_id, 1)
    delete_object(operator_client, deleted_id, 1)
    delete_object(operator_client, restored_id, 1)
    update_object(operator_client, hydrants, restored_id, 2, force=True)

    assert get_project(operator_client)["objectCount"] == 2


def test_object_bytes_estimates_the_download(operator_client, hydrants, zones):
    for layer in [hydrants, zones] * 3:
        create_object(operator_client, layer)

    page_bytes = len(operator_client.get("/projects/water/objects").content)

    assert get_project(operator_client)["objectBytes"] == pytest.approx(page_bytes, rel=0.1)


def test_schema_carries_the_epoch(operator_client, project):
    assert operator_client.get("/projects/water/schema").json()["epoch"] == str(project.epoch)


def test_schema_lists_layers_by_position_with_archived_ones(operator_client, hydrants, pipes, session):
    hydrants.position = 1
    hydrants.archived = True
    save_row(session, hydrants)

    layers = operator_client.get("/projects/water/schema").json()["layers"]

    assert [(layer["key"], layer["archived"]) for layer in layers] == [("pipes", False), ("hydrants", True)]


def test_schema_returns_every_field_option(operator_client, project, session):
    labels = {"wall": {"it": "A muro", "en": "Wall"}}
    field = build_field(
        "kind", "choice", options=["wall"], option_labels=labels, default="wall", default_to_last_value=True
    )
    create_layer(session, project, "hydrants", fields=[field])

    [layer] = operator_client.get("/projects/water/schema").json()["layers"]

    assert layer["fields"] == [
        {
            "key": "kind",
            "label": {"it": "Kind", "en": "Kind"},
            "type": "choice",
            "required": False,
            "options": ["wall"],
            "optionLabels": labels,
            "min": None,
            "max": None,
            "maxLength": None,
            "default": "wall",
            "defaultToLastValue": True,
            "archived": False,
        }
    ]
