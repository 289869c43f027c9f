"""Starts the development server: `npm run dev:server`."""

import sys

import psycopg
import uvicorn
from sqlalchemy.exc import DBAPIError

from caposaldo.cli.main import describe_database_error
from caposaldo.core.database import migrate_database
from caposaldo.core.errors import CodedError
from caposaldo.core.settings import load_settings
from dev.server.app import create_dev_app
from dev.server.database import create_database_if_absent
from dev.server.jobs import start_jobs
from dev.server.seed import seed_demo_data
from dev.server.settings import DevSettings


def main() -> None:
    try:
        settings = load_settings(DevSettings)
        create_database_if_absent(settings.database_url)
        migrate_database(settings.database_url)
        seed_demo_data(settings.database_url)
    except CodedError as error:
        sys.exit(f"Error: {error.reason}")
    except (DBAPIError, psycopg.Error) as error:
        advice = "Start PostgreSQL with PostGIS, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/NAME"
        sys.exit(f"Error: {describe_database_error(error)}. {advice}")
    start_jobs(settings)
    uvicorn.run(create_dev_app(settings), host=settings.api_host, port=settings.api_port, access_log=False)


if __name__ == "__main__":
    main()
