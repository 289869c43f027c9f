"""Routes through which tests act as the office. They call the services that the command line uses."""

from datetime import date
from io import BytesIO
from itertools import product
from threading import Lock
from uuid import UUID, uuid4

from fastapi import APIRouter
from PIL import Image
from shapely.geometry import shape

from caposaldo.admin import organizations, project_apply, users
from caposaldo.admin.project_file import ProjectFile
from caposaldo.admin.projects import get_project
from caposaldo.basemaps.summary import compute_tile_index
from caposaldo.core.dependencies import SessionDep, SettingsDep
from caposaldo.objects.writing import Author, ObjectWrite, build_object_write, write_object, write_objects
from caposaldo.search import service as search_service
from caposaldo.tables import Basemap, FeatureObject, Layer, Tile
from dev.server.seed import seed_demo_data

OFFICE_AUTHOR = Author(name="Office")
TILE_ZOOMS = range(10, 19)

router = APIRouter(prefix="/test")
seed_lock = Lock()


@router.post("/seed-demo-town")
def seed_demo_town(settings: SettingsDep):
    with seed_lock:
        seed_demo_data(settings.database_url)


@router.post("/create-organization")
def create_organization(body: dict, session: SessionDep):
    organizations.create_organization(session, body["id"], body["name"])
    session.commit()


@router.post("/add-user")
def add_user(body: dict, session: SessionDep):
    users.add_user(
        session,
        email=body["email"],
        organization_id=body["organizationId"],
        name=body["name"],
        role=body["role"],
        licence_last_day=date.fromisoformat(body["licenceValidUntil"]),
        language="en",
    )
    session.commit()


@router.post("/set-licence")
def set_licence(body: dict, session: SessionDep):
    users.update_user(session, body["email"], licence_last_day=date.fromisoformat(body["licenceValidUntil"]))
    session.commit()


@router.post("/apply-project")
def apply_project(body: dict, session: SessionDep):
    project_apply.apply_project(session, ProjectFile.model_validate(body))
    session.commit()


@router.post("/create-basemap")
def create_basemap(body: dict, session: SessionDep):
    """Covers the project's extent with tiles of one colour."""
    project = get_project(session, body["projectId"])
    west, south, east, north = project.extent
    png = BytesIO()
    Image.new("RGB", (256, 256), "#E9EFE0").save(png, "PNG")
    session.add(Basemap(project_id=project.id, attribution="© Test Utility"))
    session.flush()
    for zoom in TILE_ZOOMS:
        min_x, min_y = compute_tile_index(west, north, zoom)
        max_x, max_y = compute_tile_index(east, south, zoom)
        for x, y in product(range(min_x, max_x + 1), range(min_y, max_y + 1)):
            session.add(Tile(project_id=project.id, zoom=zoom, x=x, y=y, content=png.getvalue()))
    session.commit()


@router.post("/replace-addresses")
def replace_addresses(body: dict, session: SessionDep):
    records = [search_service.AddressRecord(**address) for address in body["addresses"]]
    search_service.replace_addresses(session, body["projectId"], records)
    session.commit()


@router.post("/add-objects")
def add_objects(body: dict, session: SessionDep):
    writes = [ObjectWrite(uuid4(), None, shape(item["geometry"]), item["attributes"]) for item in body["objects"]]
    write_objects(session, session.get_one(Layer, body["layerId"]), writes, OFFICE_AUTHOR)
    session.commit()
    return [write.id for write in writes]


@router.post("/update-object")
def update_object(body: dict, session: SessionDep):
    current = session.get_one(FeatureObject, UUID(body["objectId"]))
    write = build_object_write(current, current.id, current.version, deleted=body.get("deleted", False))
    write = write._replace(attributes=current.attributes | body.get("attributes", {}))
    if "geometry" in body:
        write = write._replace(geometry=shape(body["geometry"]))
    write_object(session, session.get_one(Layer, current.layer_id), write, OFFICE_AUTHOR)
    session.commit()
