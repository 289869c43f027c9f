import pytest

from caposaldo.tables import Layer, Project
from tests.admin.project_files import build_field_entry, build_layer_entry, write_project_file
from tests.support.api import build_write, create_object, pull_page, push_write
from tests.support.factories import create_user, ensure_organization

CODE_FIELD = build_field_entry("code")
PRESSURE_FIELD = build_field_entry("pressure", "number")


@pytest.fixture
def apply_file(run_cli, tmp_path):
    return lambda options="", **properties: run_cli(
        f"project apply {write_project_file(tmp_path, **properties)} {options}"
    )


@pytest.fixture
def member(session):
    return create_user(session, "Anna")


@pytest.fixture
def layer(session, apply_file, member):
    apply_file(members=[member.email])
    return session.get_one(Layer, "water.hydrants")


def test_member_receives_the_applied_field_properties(apply_file, layer, member, create_client):
    properties = {"optionLabels": {"a": {"it": "Uno", "en": "One"}}, "default": "a", "defaultToLastValue": True}
    apply_file(layers=[build_layer_entry(fields=[build_field_entry("kind", "choice", options=["a"], **properties)])])

    field = create_client(member).get("/projects/water/schema").json()["layers"][0]["fields"][0]

    assert {name: field[name] for name in properties} == properties


def test_same_file_changes_nothing(session, apply_file, layer):
    updated_at = session.get_one(Project, "water").updated_at

    result = apply_file()

    assert result.output == "Project water is up to date.\n"
    assert (layer.version, session.get_one(Project, "water").updated_at) == (1, updated_at)


def test_changed_values_are_printed(apply_file, layer):
    output = apply_file(
        name="Acqua", layers=[build_layer_entry(fields=[CODE_FIELD, PRESSURE_FIELD | {"max": 16}])]
    ).output

    assert 'name: "Water" -> "Acqua"' in output
    assert "max: (empty) -> 16" in output


@pytest.mark.parametrize(
    "properties",
    [
        {"fields": [CODE_FIELD, PRESSURE_FIELD, build_field_entry("notes")]},
        {"fields": [CODE_FIELD | {"required": True}, PRESSURE_FIELD]},
        {"fields": [PRESSURE_FIELD, CODE_FIELD]},
        {"fields": [CODE_FIELD]},
        {"relationTargets": ["hydrants"]},
    ],
)
def test_schema_change_increments_the_version_once(apply_file, layer, properties):
    apply_file(layers=[build_layer_entry(**properties)])
    apply_file(layers=[build_layer_entry(**properties)])

    assert layer.version == 2


def test_appearance_change_keeps_the_version(apply_file, layer):
    apply_file(layers=[build_layer_entry(name="Idranti", color="teal", titleField="code")])

    assert (layer.name, layer.color, layer.title_field, layer.version) == ("Idranti", "teal", "code", 1)


def test_removed_field_is_archived(apply_file, layer):
    apply_file(layers=[build_layer_entry(fields=[PRESSURE_FIELD])])

    assert [(field.key, field.archived) for field in layer.fields] == [("pressure", False), ("code", True)]


def test_pending_value_of_a_removed_field_is_accepted(apply_file, layer, member, create_client):
    apply_file(layers=[build_layer_entry(fields=[PRESSURE_FIELD])])

    assert push_write(create_client(member), build_write(layer, attributes={"code": "A-1"})).status_code == 200


def test_removed_layer_is_archived_with_its_objects(apply_file, layer, member, create_client):
    create_object(create_client(member), layer)

    apply_file(layers=[build_layer_entry("valves")])

    assert layer.archived
    assert len(pull_page(create_client(member))["objects"]) == 1


def test_archived_layer_stays_a_relation_target(apply_file, layer):
    apply_file(layers=[build_layer_entry(relationTargets=["valves"]), build_layer_entry("valves")])

    apply_file(layers=[build_layer_entry()])

    assert layer.relation_targets == ["water.valves"]


def test_archived_layer_and_field_return_with_the_file(apply_file, layer):
    apply_file(layers=[build_layer_entry(fields=[CODE_FIELD])])
    apply_file(layers=[build_layer_entry("valves")])

    apply_file()

    assert [layer.archived, *(field.archived for field in layer.fields)] == [False, False, False]


@pytest.mark.parametrize(
    ("properties", "expected_error"),
    [
        ({"fields": [build_field_entry("code", "integer")]}, "hydrants.code cannot change from text to integer"),
        ({"fields": [build_field_entry("Code")]}, "the case of a key cannot change"),
        ({"key": "Hydrants"}, "the case of a key cannot change"),
        ({"geometryType": "line"}, "cannot change from point to line"),
    ],
)
def test_incompatible_change_is_refused_and_stores_nothing(session, apply_file, layer, properties, expected_error):
    result = apply_file(name="Acqua", layers=[build_layer_entry(**properties)])

    assert expected_error in result.error
    assert session.get_one(Project, "water").name == "Water"


def test_archived_field_cannot_return_with_another_type(apply_file, layer):
    apply_file(layers=[build_layer_entry(fields=[CODE_FIELD])])

    result = apply_file(layers=[build_layer_entry(fields=[build_field_entry("pressure", "text")])])

    assert "cannot change from number to text" in result.error


def test_another_organization_cannot_take_a_project_id(session, apply_file, layer):
    ensure_organization(session, "other")

    assert "belongs to organization acme" in apply_file(organization="other").error


def test_members_are_replaced_by_the_list(session, run_cli, apply_file, layer):
    apply_file(members=[create_user(session, "Bruno").email])

    output = run_cli("member list water").output

    assert "bruno@acme.example" in output
    assert "anna@acme.example" not in output


def test_unknown_member_is_refused(apply_file, layer):
    assert "user nobody@acme.example not found" in apply_file(members=["nobody@acme.example"]).error


def test_dry_run_prints_changes_and_stores_nothing(apply_file, layer):
    result = apply_file("--dry-run", layers=[build_layer_entry(fields=[CODE_FIELD])])

    assert "archived" in result.output
    assert layer.version == 1


def test_layer_list_marks_archived_fields(run_cli, apply_file, layer):
    apply_file(layers=[build_layer_entry(fields=[CODE_FIELD])])

    assert "code, pressure (archived)" in run_cli("project layers water").output


def test_project_list_shows_the_project(run_cli, layer):
    assert run_cli("project list").output.splitlines()[-1].split()[:4] == ["water", "Water", "acme", "0"]
