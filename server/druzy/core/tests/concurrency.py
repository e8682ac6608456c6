from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from threading import Barrier

from django.db import connection

POLL_INTERVAL_SECONDS = 0.01


def run_concurrently(functions):
    """Start the functions together, each on its own database connection, and return the results.

    The calling test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return run_and_close_connection(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


@contextmanager
def run_before_statement(sql_prefix, function):
    """Start `function` on another connection just before this thread's first such statement.

    The statement proceeds once `function` has returned or is waiting for a lock.
    """
    futures = []

    def intercept_statement(execute, sql, *arguments):
        if sql.startswith(sql_prefix) and not futures:
            futures.append(executor.submit(run_and_close_connection, function))
            while not (futures[0].done() or is_blocking_another_connection()):
                wait(futures, timeout=POLL_INTERVAL_SECONDS)
        return execute(sql, *arguments)

    with ThreadPoolExecutor(1) as executor, connection.execute_wrapper(intercept_statement):
        yield


def run_and_close_connection(function):
    try:
        return function()
    finally:
        connection.close()


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks WHERE NOT granted"
            " AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0
