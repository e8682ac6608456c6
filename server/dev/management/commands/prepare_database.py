from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, CommandParser, call_command
from django.db import connection
from psycopg import sql

from druzy.core.connections import connect_to_database


class Command(BaseCommand):
    help = "Create the database if it is missing, migrate it, and load content and sample data."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        if recreate:
            drop_database(database_name)
        create_missing_database(database_name)
        call_command("check_connections")
        call_command("migrate", verbosity=0)
        call_command("load_content")
        if directory := settings.GUIDE_PHOTO_DIRECTORY:
            call_command("import_guide_photos", "--directory", directory)
        call_command("load_sample_data")
        self.stdout.write(f"Database {database_name} is ready.")


def drop_database(name: str) -> None:
    with connect_to_database("postgres") as server:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        server.execute(statement.format(sql.Identifier(name)))


def create_missing_database(name: str) -> None:
    with connect_to_database("postgres") as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            # The guide's text needs UTF-8, whatever the cluster's default encoding is.
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))
            # The default of 4 suits spinning disks, and makes a page's join scan a whole table.
            statement = sql.SQL("ALTER DATABASE {} SET random_page_cost = 1.1")
            server.execute(statement.format(sql.Identifier(name)))
