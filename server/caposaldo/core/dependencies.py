"""Request dependencies that every router uses. They are async only to avoid a thread switch."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from caposaldo.core.database import create_session
from caposaldo.core.settings import ApiSettings
from caposaldo.core.storage import MediaStorage


async def open_session(request: Request) -> AsyncIterator[Session]:
    """Yield a session once a pooled connection is free.

    A request waits here, on the event loop. If it waited in a worker thread, a burst could occupy every thread
    while the requests that hold the connections need a thread to finish.
    """
    async with request.app.state.connection_semaphore:
        session = create_session(request.app.state.engine)
        try:
            yield session
            # A read also ends with a commit, because psycopg discards its prepared statements on rollback.
            if session.in_transaction():
                await run_in_threadpool(session.commit)
        finally:
            if session.in_transaction():
                await run_in_threadpool(session.close)


async def get_settings(request: Request) -> ApiSettings:
    return cast(ApiSettings, request.app.state.settings)


async def get_storage(request: Request) -> MediaStorage:
    return cast(MediaStorage, request.app.state.storage)


# With scope="function" the connection returns to the pool before the response goes to a slow device.
SessionDep = Annotated[Session, Depends(open_session, scope="function")]
SettingsDep = Annotated[ApiSettings, Depends(get_settings)]
StorageDep = Annotated[MediaStorage, Depends(get_storage)]
