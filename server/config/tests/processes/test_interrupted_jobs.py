import os
from contextlib import ExitStack, contextmanager, suppress
from pathlib import Path

from config.tests.processes.waiting import wait_until
from druzy.accounts.consumers import INVALID_TOKEN_CLOSE_CODE
from druzy.identification.models import Identification
from druzy.identification.tests.factories import expire_identifications
from druzy.photos.tests.factories import PhotoFactory


@contextmanager
def pause_job(http_client, user):
    """Start an identification, yield its ID, and keep the worker in it until the block exits.

    The photo's file is replaced by a named pipe, so the worker blocks while it reads the photo.
    """
    photo = PhotoFactory(owner=user)
    path = Path(photo.image.path)
    content = path.read_bytes()
    path.unlink()
    os.mkfifo(path)

    identification_id = http_client.start_identification(photo)
    with wait_until(lambda: open_pipe_writer(path)) as pipe:
        pipe.write(content)
        yield identification_id


def open_pipe_writer(path):
    """Return None while the pipe has no reader."""
    with suppress(OSError):
        return os.fdopen(os.open(path, os.O_WRONLY | os.O_NONBLOCK), "wb", buffering=0)


def test_job_survives_redis_outage_and_is_charged_once(http_client, collector, redis_proxy):
    with ExitStack() as outage:
        with pause_job(http_client, collector) as identification_id:
            outage.enter_context(redis_proxy.interrupt_service())

        status = http_client.wait_for_final_status(identification_id)

    assert (status, http_client.get_remaining_credit_count()) == ("done", 2)


def test_postgres_restart_charges_only_the_job_after_it(
    http_client, collector, photo, postgres_proxy
):
    with pause_job(http_client, collector):
        postgres_proxy.drop_connections()

    status = http_client.identify_photo(photo)

    assert (status, http_client.get_remaining_credit_count()) == ("done", 2)


def test_account_deleted_during_job_closes_socket_and_leaves_no_result(http_client, collector):
    with http_client.open_socket() as socket:
        with pause_job(http_client, collector):
            http_client.delete("/account")

        close_code = wait_until(lambda: socket.close_code)

    assert (close_code, Identification.objects.count()) == (INVALID_TOKEN_CLOSE_CODE, 0)


def test_killed_worker_fails_its_job_and_charges_only_the_retry(
    http_client, collector, photo, worker
):
    with pause_job(http_client, collector) as identification_id:
        worker.kill()
    expire_identifications()
    worker.start()
    worker.wait_until_ready()

    statuses = [http_client.get_status(identification_id), http_client.identify_photo(photo)]

    assert (statuses, http_client.get_remaining_credit_count()) == (["failed", "done"], 2)
