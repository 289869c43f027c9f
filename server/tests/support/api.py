"""Sends the requests that a device sends."""

from hashlib import sha256
from io import BytesIO
from uuid import uuid4

from PIL import Image

GEOMETRIES = {
    "point": {"type": "Point", "coordinates": [11.05, 46.05]},
    "line": {"type": "LineString", "coordinates": [[11.05, 46.05], [11.06, 46.06]]},
    "polygon": {"type": "Polygon", "coordinates": [[[11.05, 46.05], [11.06, 46.05], [11.06, 46.06], [11.05, 46.05]]]},
}


def create_id():
    return str(uuid4())


def build_write(layer, **overrides):
    return {
        "operationId": create_id(),
        "localId": create_id(),
        "projectId": layer.project_id,
        "layerId": layer.id,
        "baseVersion": None,
        "geometry": GEOMETRIES[layer.geometry_type],
        "attributes": {"code": "A-1"},
        "attachmentIds": [],
    } | overrides


def push_write(client, body, force=False):
    return client.post("/sync/objects", json=body, params={"force": force})


def create_object(client, layer, **overrides):
    """Return the id of a new object."""
    return push_write(client, build_write(layer, **overrides)).raise_for_status().json()["serverId"]


def update_object(client, layer, object_id, base_version, force=False, **overrides):
    return push_write(client, build_write(layer, localId=object_id, baseVersion=base_version, **overrides), force)


def delete_object(client, object_id, base_version, **params):
    params = {"operationId": create_id(), "baseVersion": base_version} | params
    return client.delete(f"/sync/objects/{object_id}", params=params)


def push_relation(client, from_object_id, to_object_id, relation_id=None):
    body = {"localId": relation_id or create_id(), "fromObjectId": from_object_id, "toObjectId": to_object_id}
    return client.post("/sync/relations", json=body)


def pull_page(client, project_id="water", **params):
    return client.get(f"/projects/{project_id}/objects", params=params).raise_for_status().json()


def build_image(size=(64, 48), image_format="JPEG", color="teal", **save_options):
    content = BytesIO()
    Image.new("RGB", size, color).save(content, image_format, **save_options)
    return content.getvalue()


def upload_photo(client, content=None, **overrides):
    content = build_image() if content is None else content
    data = {
        "localId": create_id(),
        "projectId": "water",
        "objectLocalId": create_id(),
        "sha256": sha256(content).hexdigest(),
    }
    return client.post("/attachments", data=data | overrides, files={"file": ("photo.jpg", content, "image/jpeg")})
