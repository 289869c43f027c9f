from typing import Annotated, Any

from fastapi import APIRouter, Query, Request, Response
from fastapi.openapi.utils import get_openapi
from fastapi.responses import JSONResponse
from pydantic import TypeAdapter

from caposaldo.admin.projects import list_layers
from caposaldo.core.dependencies import SessionDep
from caposaldo.core.error_responses import describe_errors
from caposaldo.core.limits import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from caposaldo.ogc.collections import GEOJSON_TYPE, JSON_TYPE, SCHEMA_TYPE, build_feature_schema, describe_collection
from caposaldo.ogc.dependencies import LayerKey, OgcRoute, ProjectDep, build_root_url, get_published_layer
from caposaldo.ogc.features import read_feature, read_feature_page
from caposaldo.ogc.schemas import (
    ItemsQuery,
    OgcCollection,
    OgcCollections,
    OgcConformance,
    OgcFeature,
    OgcFeatureCollection,
    OgcLandingPage,
    OgcLink,
)

CONFORMANCE_CLASSES = [f"http://www.opengis.net/spec/ogcapi-features-1/1.0/conf/{name}" for name in ("core", "geojson")]
LINKS_ADAPTER = TypeAdapter(list[OgcLink])

router = APIRouter(
    prefix="/ogc/{project_id}", tags=["ogc"], route_class=OgcRoute, responses=describe_errors(400, 401, 404, 422, 503)
)


class GeoJsonResponse(JSONResponse):
    media_type = GEOJSON_TYPE


@router.get("")
def get_ogc_landing_page(request: Request, project: ProjectDep) -> OgcLandingPage:
    url = build_root_url(request, project)
    links = [
        OgcLink(href=url, rel="self", type=JSON_TYPE),
        OgcLink(href=f"{url}/api", rel="service-desc", type=JSON_TYPE),
        OgcLink(href=f"{url}/conformance", rel="conformance", type=JSON_TYPE),
        OgcLink(href=f"{url}/collections", rel="data", type=JSON_TYPE),
    ]
    return OgcLandingPage(title=project.name, description=project.description, links=links)


@router.get("/api")
def get_ogc_api_definition(project: ProjectDep) -> dict[str, Any]:
    definition = get_openapi(title=project.name, version="1.0.0", routes=router.routes)
    # QGIS takes its page size from this component.
    limit_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_SIZE, "default": DEFAULT_PAGE_SIZE}
    definition["components"]["parameters"] = {"limit": {"name": "limit", "in": "query", "schema": limit_schema}}
    return definition


@router.get("/conformance")
def get_ogc_conformance(_project: ProjectDep) -> OgcConformance:
    return OgcConformance(conforms_to=CONFORMANCE_CLASSES)


@router.get("/collections")
def list_ogc_collections(request: Request, session: SessionDep, project: ProjectDep) -> OgcCollections:
    url = build_root_url(request, project)
    layers = [layer for layer in list_layers(session, project) if not layer.archived]
    return OgcCollections(
        collections=[describe_collection(session, project, layer, url) for layer in layers],
        links=[OgcLink(href=f"{url}/collections", rel="self", type=JSON_TYPE)],
    )


@router.get("/collections/{layer_key}")
def get_ogc_collection(
    request: Request, session: SessionDep, project: ProjectDep, layer_key: LayerKey
) -> OgcCollection:
    layer = get_published_layer(session, project, layer_key)
    return describe_collection(session, project, layer, build_root_url(request, project))


@router.get("/collections/{layer_key}/schema", response_model=dict[str, Any])
def get_ogc_feature_schema(session: SessionDep, project: ProjectDep, layer_key: LayerKey) -> Response:
    schema = build_feature_schema(session, get_published_layer(session, project, layer_key))
    return JSONResponse(schema, media_type=SCHEMA_TYPE)


@router.get(
    "/collections/{layer_key}/items",
    response_model=OgcFeatureCollection,
    response_class=GeoJsonResponse,
)
def list_ogc_features(
    request: Request,
    session: SessionDep,
    project: ProjectDep,
    layer_key: LayerKey,
    query: Annotated[ItemsQuery, Query()],
) -> Response:
    page = read_feature_page(session, get_published_layer(session, project, layer_key), query)
    links = [OgcLink(href=str(request.url), rel="self", type=GEOJSON_TYPE)]
    if page.has_more:
        next_url = request.url.include_query_params(after=page.features.last_id)
        links.append(OgcLink(href=str(next_url), rel="next", type=GEOJSON_TYPE))
    matched = "" if page.matched_count is None else f'"numberMatched":{page.matched_count},'
    header = f'"type":"FeatureCollection",{matched}"numberReturned":{page.features.returned_count}'.encode()
    body = b'{%b,"links":%b,"features":[%b]}' % (header, LINKS_ADAPTER.dump_json(links), page.features.json)
    return Response(body, media_type=GEOJSON_TYPE)


@router.get(
    "/collections/{layer_key}/items/{object_id}",
    response_model=OgcFeature,
    response_class=GeoJsonResponse,
)
def get_ogc_feature(
    request: Request,
    session: SessionDep,
    project: ProjectDep,
    layer_key: LayerKey,
    object_id: str,
) -> OgcFeature:
    feature = OgcFeature.model_validate_json(
        read_feature(session, get_published_layer(session, project, layer_key), object_id)
    )
    feature.links = [
        OgcLink(href=str(request.url), rel="self", type=GEOJSON_TYPE),
        OgcLink(href=f"{build_root_url(request, project)}/collections/{layer_key}", rel="collection", type=JSON_TYPE),
    ]
    return feature
