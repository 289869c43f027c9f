"""Assembles the HTTP API."""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from caposaldo.attachments.router import router as attachments_router
from caposaldo.auth.google import TokenVerifier
from caposaldo.auth.router import router as auth_router
from caposaldo.basemaps.router import router as basemaps_router
from caposaldo.core.database import create_api_engine
from caposaldo.core.error_responses import add_error_handlers, describe_errors
from caposaldo.core.health import router as health_router
from caposaldo.core.middleware import BodyLimitMiddleware, PrivateResponseMiddleware, RequestLogMiddleware
from caposaldo.core.settings import ApiSettings
from caposaldo.core.storage import MediaStorage
from caposaldo.objects.router import router as objects_router
from caposaldo.ogc.router import router as ogc_router
from caposaldo.project_list.router import router as project_list_router
from caposaldo.projects.router import router as projects_router
from caposaldo.relations.router import router as relations_router
from caposaldo.search.router import router as search_router
from caposaldo.sync.router import router as sync_router

# Level 1 shrinks object pages to about a quarter; higher levels cost more time than they save.
GZIP_LEVEL = 1

PROTECTED_ROUTERS = [
    sync_router,
    objects_router,
    basemaps_router,
    attachments_router,
    relations_router,
    project_list_router,
    projects_router,
    search_router,
    auth_router,
]


def create_app(settings: ApiSettings, token_verifier: TokenVerifier) -> FastAPI:
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.token_verifier = token_verifier
    app.state.storage = MediaStorage(settings.media_url)
    app.state.engine = create_api_engine(settings.database_url, settings.database_pool_size)
    app.state.connection_semaphore = Semaphore(settings.database_pool_size)
    return app


def create_unconfigured_app() -> FastAPI:
    """Create the routes and middleware, which is enough to describe the API but not to serve it."""
    app = FastAPI(
        title="Caposaldo",
        version=version("caposaldo"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation page would load its scripts from a third party.
        docs=None,
    )
    for router in PROTECTED_ROUTERS:
        app.include_router(router, responses=describe_errors(401, 403, 404, 413, 422, 503))
    app.include_router(ogc_router)
    app.include_router(health_router)
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(PrivateResponseMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()
