from typing import Any

from django.core.management import BaseCommand, call_command
from django.db import connection
from psycopg import sql

from druzy.core.connections import connect_to_database


class Command(BaseCommand):
    help = "Create the database if it is missing, migrate it, and load content and sample data."

    def handle(self, *args: Any, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        create_missing_database(database_name)
        call_command("check_connections")
        call_command("migrate", verbosity=0)
        call_command("load_content")
        call_command("load_sample_data")
        self.stdout.write(f"Database {database_name} is ready.")


def create_missing_database(name: str) -> None:
    with connect_to_database("postgres") as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            # The guide's text needs UTF-8, whatever the cluster's default encoding is.
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))
