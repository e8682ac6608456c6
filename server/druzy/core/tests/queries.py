from django.db import connection
from django.test.utils import CaptureQueriesContext


def capture_queries(client, path, **query):
    with CaptureQueriesContext(connection) as context:
        client.get(path, query)
    return [entry["sql"] for entry in context.captured_queries]


def explain_last_query(client, path, **query):
    *_, sql = capture_queries(client, path, **query)
    with connection.cursor() as cursor:
        cursor.execute(f"EXPLAIN {sql}")
        return "\n".join(line for (line,) in cursor.fetchall())
