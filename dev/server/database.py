import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

from caposaldo.core.database import CONNECT_TIMEOUT_SECONDS


def create_database_if_absent(database_url: str) -> None:
    name = str(conninfo_to_dict(database_url).get("dbname", ""))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        if name and connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
