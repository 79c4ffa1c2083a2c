from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

from dev.demo.organisations import ORGANISATION_PROFILES
from dev.demo.seed import seed_demo
from foyer.tenants.models import Tenant


def create_database(should_recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        with psycopg.connect(**parameters, autocommit=True, connect_timeout=5) as server:
            if should_recreate:
                statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
                server.execute(statement.format(sql.Identifier(name)))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
                server.execute(statement.format(sql.Identifier(name)))
    except psycopg.Error as error:
        raise CommandError(
            f"Cannot prepare PostgreSQL database={name}: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL and give your user a role (sudo -u postgres createuser --createdb "
            '"$USER"), or set DATABASE_URL=postgres://user:password@host:5432/foyer_dev.'
        ) from error


class Command(BaseCommand):
    help = "Create the development database if it is absent, migrate it and seed it once."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        create_database(options["recreate"])
        call_command("migrate", verbosity=0)
        if not Tenant.objects.exists():
            seed_demo(list(ORGANISATION_PROFILES))
