import os
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

# Read at import, before a stack replaces the variable with its own database's address.
SERVER_URL = urlsplit(os.environ.get("DATABASE_URL", "postgres:///postgres"))


def build_database_url(name: str) -> str:
    query = f"?{SERVER_URL.query}" if SERVER_URL.query else ""
    return f"postgres://{SERVER_URL.netloc}/{name}{query}"


def execute_on_server(statement: str, name: str) -> None:
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(name)))


def create_database(name: str) -> None:
    execute_on_server("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0", name)


def drop_database(name: str) -> None:
    execute_on_server("DROP DATABASE IF EXISTS {} WITH (FORCE)", name)
