"""Loads the demo organization through the same services as real data."""

import json
from datetime import date, timedelta
from pathlib import Path
from random import Random
from uuid import uuid4

from shapely import Point
from sqlmodel import Session, select

from caposaldo.admin.organizations import create_organization
from caposaldo.admin.project_apply import apply_project
from caposaldo.admin.project_file import read_project_file
from caposaldo.admin.projects import get_project, list_layers
from caposaldo.admin.sessions import open_database_session
from caposaldo.admin.users import add_user
from caposaldo.basemaps.importing import import_basemap
from caposaldo.core.database import get_current_time
from caposaldo.objects.validation import find_object_errors
from caposaldo.objects.writing import Author, ObjectWrite, write_objects
from caposaldo.relations.service import create_relation
from caposaldo.search.service import AddressRecord, replace_addresses
from caposaldo.tables import FeatureObject, Organization, Project
from dev.server.assets.addresses import generate_addresses
from dev.server.assets.inventory import Asset
from dev.server.assets.parks import generate_parks
from dev.server.assets.street_lighting import generate_street_lighting
from dev.server.assets.water_network import generate_water_network
from dev.server.basemap_cache import get_basemap_path
from dev.server.town.coordinates import convert_to_wgs84
from dev.server.town.layout import TOWN_NAME, TownLayout, generate_layout

_DIRECTORY = Path(__file__).parent
_ORGANIZATION_ID = "valserena"
_AUTHOR = Author(name="Ufficio tecnico")
# Relations are stored one at a time, so only the town centre gets them.
_LINKED_RADIUS_METERS = 220
_ASSET_GENERATORS = {
    "rete-idrica": generate_water_network,
    "illuminazione": generate_street_lighting,
    "verde": generate_parks,
}


def seed_demo_data(database_url: str) -> None:
    """Load the demo data in one transaction, unless the database already has it."""
    with open_database_session(database_url) as session:
        if session.get(Organization, _ORGANIZATION_ID):
            return
        layout = generate_layout()
        basemap_path = get_basemap_path(layout)
        addresses = _build_addresses(layout)
        create_organization(session, _ORGANIZATION_ID, "Acque Val Serena")
        _add_users(session)
        for project_id, generate_assets in _ASSET_GENERATORS.items():
            apply_project(session, read_project_file(_DIRECTORY / "projects" / f"{project_id}.yaml"))
            project = get_project(session, project_id)
            import_basemap(session, project, basemap_path)
            replace_addresses(session, project_id, addresses)
            assets = generate_assets(layout, Random(1))
            _write_assets(session, project, assets)
            _link_assets(session, project, assets)
        session.commit()


def _add_users(session: Session) -> None:
    today = get_current_time().date()
    for account in json.loads((_DIRECTORY / "demo_accounts.json").read_bytes()):
        is_expired = account["kind"] == "expiredLicence"
        user = add_user(
            session,
            email=account["email"],
            organization_id=_ORGANIZATION_ID,
            name=account["name"],
            role="lead" if account["kind"] == "lead" else "operator",
            licence_last_day=today - timedelta(days=30) if is_expired else date(today.year + 2, 12, 31),
        )
        user.invitation_sent_at = get_current_time()


def _build_addresses(layout: TownLayout) -> list[AddressRecord]:
    return [
        AddressRecord(street, str(number), TOWN_NAME, *convert_to_wgs84(position).coords[0])
        for street, number, position in generate_addresses(layout)
    ]


def _write_assets(session: Session, project: Project, assets: list[Asset]) -> None:
    for layer in list_layers(session, project):
        writes = [
            ObjectWrite(asset.id, None, convert_to_wgs84(asset.geometry), asset.attributes)
            for asset in assets
            if asset.layer_key == layer.key
        ]
        errors = find_object_errors(layer, [write.geometry for write in writes], [write.attributes for write in writes])
        if errors:
            raise ValueError(f"the generated objects of layer {layer.id} are invalid: {errors}")
        write_objects(session, layer, writes, _AUTHOR)


def _link_assets(session: Session, project: Project, assets: list[Asset]) -> None:
    objects = {row.id: row for row in session.exec(select(FeatureObject).where(FeatureObject.project_id == project.id))}
    for asset in assets:
        if asset.geometry.distance(Point(0, 0)) < _LINKED_RADIUS_METERS:
            for target in asset.targets:
                create_relation(session, uuid4(), objects[asset.id], objects[target.id])
