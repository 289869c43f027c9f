"""Every table. Importing this module completes `SQLModel.metadata`, which foreign keys and Alembic need."""

from caposaldo.api_keys.models import ApiKey
from caposaldo.attachments.models import Attachment
from caposaldo.auth.models import Organization, User
from caposaldo.basemaps.models import Basemap, Tile
from caposaldo.objects.models import FeatureObject, ObjectRevision
from caposaldo.projects.models import Layer, Membership, Project
from caposaldo.relations.models import Relation
from caposaldo.search.models import Address
from caposaldo.sync.models import DeviceReport, OperationResult

__all__ = [
    "Address",
    "ApiKey",
    "Attachment",
    "Basemap",
    "DeviceReport",
    "FeatureObject",
    "Layer",
    "Membership",
    "ObjectRevision",
    "OperationResult",
    "Organization",
    "Project",
    "Relation",
    "Tile",
    "User",
]
