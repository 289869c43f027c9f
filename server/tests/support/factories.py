"""Builds and commits the rows that tests start from."""

from datetime import timedelta

from caposaldo.auth.models import build_user_id
from caposaldo.core.database import get_current_time
from caposaldo.projects.fields import FieldDefinition
from caposaldo.projects.models import build_layer_id
from caposaldo.tables import Layer, Membership, Organization, Project, User

EXTENT = [11.0, 46.0, 11.1, 46.1]


def save_row(session, row):
    session.add(row)
    session.commit()
    return row


def ensure_organization(session, organization_id):
    if session.get(Organization, organization_id) is None:
        save_row(session, Organization(id=organization_id, name=organization_id.title()))


def create_project(session, project_id="water", organization_id="acme"):
    ensure_organization(session, organization_id)
    project = Project(id=project_id, organization_id=organization_id, name=project_id.title(), extent=EXTENT)
    return save_row(session, project)


def create_user(session, name, projects=(), organization_id="acme", **overrides):
    ensure_organization(session, organization_id)
    email = f"{name.lower()}@{organization_id}.example"
    values = {"role": "operator", "licence_valid_until": get_current_time() + timedelta(days=365)} | overrides
    user = User(id=build_user_id(email), organization_id=organization_id, email=email, display_name=name, **values)
    save_row(session, user)
    for project in projects:
        save_row(session, Membership(user_id=user.id, project_id=project.id))
    return user


def build_field(key, field_type, **options):
    return FieldDefinition(key=key, label={"it": key.title(), "en": key.title()}, type=field_type, **options)


def build_standard_fields():
    """One field of each type. Only `code` is required."""
    return [
        build_field("code", "text", required=True, max_length=20),
        build_field("kind", "choice", options=["pillar", "underground"]),
        build_field("pressure", "number", min=0, max=16),
        build_field("couplings", "integer", min=0, max=4),
        build_field("inspected", "date"),
        build_field("accessible", "boolean"),
    ]


def create_layer(session, project, key, geometry_type="point", fields=None, relation_targets=()):
    layer = Layer(
        id=build_layer_id(project.id, key),
        project_id=project.id,
        key=key,
        name=key.title(),
        geometry_type=geometry_type,
        color="red",
        title_field="code",
        fields=build_standard_fields() if fields is None else fields,
        relation_targets=[build_layer_id(project.id, target) for target in relation_targets],
    )
    return save_row(session, layer)
