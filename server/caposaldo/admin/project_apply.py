"""Makes a stored project match its project file."""

from sqlmodel import Session

from caposaldo.admin.changes import Change, describe_differences
from caposaldo.admin.layer_apply import archive_layer, build_layer, update_layer
from caposaldo.admin.members import add_member, list_members, remove_member
from caposaldo.admin.organizations import get_organization
from caposaldo.admin.project_file import ProjectFile
from caposaldo.admin.projects import list_layers
from caposaldo.admin.values import check_unique
from caposaldo.core.database import get_current_time
from caposaldo.core.errors import InputError
from caposaldo.projects.models import Project


def apply_project(session: Session, definition: ProjectFile) -> list[Change]:
    """Create or update the project, and return what changed. After an error, the caller must roll back."""
    organization = get_organization(session, definition.organization)
    properties = {
        "name": definition.name,
        "description": (definition.description or "").strip(),
        "extent": list(definition.extent),
    }
    subject = f"project {definition.id}"
    project = session.get(Project, definition.id)
    if project is None:
        project = Project.model_validate({"id": definition.id, "organization_id": organization.id, **properties})
        session.add(project)
        changes = [Change(subject, "created")]
    elif project.organization_id != organization.id:
        raise InputError(f"{subject} belongs to organization {project.organization_id}, not to {organization.id}")
    else:
        descriptions = describe_differences(project.model_dump(include=set(properties)), properties)
        changes = [Change(subject, description) for description in descriptions]
        project.sqlmodel_update(properties)
    session.flush()

    changes += _apply_layers(session, project, definition)
    if definition.members is not None:
        changes += _apply_members(session, project, set(definition.members))
    if changes:
        project.updated_at = get_current_time()
    session.flush()
    return changes


def _apply_layers(session: Session, project: Project, definition: ProjectFile) -> list[Change]:
    stored_layers = {layer.key: layer for layer in list_layers(session, project)}
    requested_keys = [entry.key for entry in definition.layers]
    removed_layers = [layer for key, layer in stored_layers.items() if key not in requested_keys]
    check_unique("the case of a key cannot change: layer", requested_keys + [layer.key for layer in removed_layers])

    changes = []
    for position, entry in enumerate(definition.layers):
        requested = build_layer(project.id, entry, position)
        if entry.key in stored_layers:
            changes += update_layer(stored_layers[entry.key], requested, {layer.id for layer in removed_layers})
        else:
            session.add(requested)
            changes.append(Change(f"layer {entry.key}", "added"))
    for layer in removed_layers:
        changes += archive_layer(layer)
    return changes


def _apply_members(session: Session, project: Project, emails: set[str]) -> list[Change]:
    stored_emails = {user.email for user in list_members(session, project)}
    changes = []
    for email in sorted(emails - stored_emails):
        add_member(session, project, email)
        changes.append(Change(f"member {email}", "added"))
    for email in sorted(stored_emails - emails):
        remove_member(session, project, email)
        changes.append(Change(f"member {email}", "removed"))
    return changes
