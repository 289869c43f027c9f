"""Serves the development app with the office routes, on a temporary database, until standard input closes.

Standard input also closes when the test runner is killed, so no server or database is left behind.
"""

import json
import os
import socket
import sys
from tempfile import TemporaryDirectory
from threading import Thread

import uvicorn
from fastapi.staticfiles import StaticFiles
from office_routes import router as office_router

from caposaldo.core.database import migrate_database
from dev.server.app import create_dev_app
from dev.server.settings import DevSettings
from server.tests.support.databases import create_temporary_database

# Node reuses idle connections, and a request fails if the server closes one at the same moment.
KEEP_ALIVE_SECONDS = 600


def create_test_app(database_url, media_directory):
    app = create_dev_app(DevSettings(database_url=database_url, media_url=media_directory))
    app.include_router(office_router)
    if preview_directory := os.environ.get("PREVIEW_EXPORT_DIRECTORY"):
        app.mount("/", StaticFiles(directory=preview_directory, html=True))
    return app


def main():
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        migrate_database(database_url)
        app = create_test_app(database_url, media_directory)
        config = uvicorn.Config(app, lifespan="off", log_level="warning", timeout_keep_alive=KEEP_ALIVE_SECONDS)
        server = uvicorn.Server(config)
        listener = socket.create_server(("127.0.0.1", 0))
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            print(json.dumps({"apiUrl": api_url, "databaseUrl": database_url}), flush=True)
            sys.stdin.read()
        finally:
            server.should_exit = server.force_exit = True
            thread.join()


if __name__ == "__main__":
    main()
