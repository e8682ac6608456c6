from functools import partial
from unittest.mock import Mock

import pytest
from django.db import OperationalError, transaction
from kombu import Connection

from druzy.accounts.models import User
from druzy.accounts.services import delete_account
from druzy.core.tests.concurrency import run_before_statement
from druzy.identification import jobs
from druzy.identification.models import Identification
from druzy.identification.services import create_identification
from druzy.identification.tasks import run_identification
from druzy.identification.tests.factories import IdentificationFactory, expire_identifications
from druzy.photos.services import delete_unreferenced_photos


def test_unreadable_photo_fails_without_charge(identify_photo, amethyst_photo):
    amethyst_photo.image.storage.delete(amethyst_photo.image.name)

    result = identify_photo(amethyst_photo)

    assert (result["status"], User.objects.get().credits_used) == ("failed", 0)


def test_job_of_dead_worker_is_failed_when_read(collector, collector_client):
    identification = IdentificationFactory(user=collector, is_expired=True)

    response = collector_client.get(f"/identifications/{identification.id}")

    assert response.json()["status"] == "failed"


def test_job_that_expired_in_queue_does_not_run_model(collector, monkeypatch):
    identification = IdentificationFactory(user=collector, is_expired=True)
    monkeypatch.setattr(jobs, "predict_stone", Mock())

    jobs.process_identification(identification.id)

    jobs.predict_stone.assert_not_called()


def test_job_completed_after_timeout_fails_without_charge(collector, amethyst_photo, monkeypatch):
    identification = IdentificationFactory(user=collector, photo=amethyst_photo, status="pending")
    predict_stone = jobs.predict_stone

    def expire_jobs_then_predict(photos):
        expire_identifications()
        return predict_stone(photos)

    monkeypatch.setattr(jobs, "predict_stone", expire_jobs_then_predict)

    jobs.process_identification(identification.id)

    assert (Identification.objects.get().status, User.objects.get().credits_used) == ("failed", 0)


def test_account_deleted_during_job_leaves_no_rows(collector, amethyst_photo, monkeypatch):
    identification = IdentificationFactory(user=collector, photo=amethyst_photo, status="pending")
    predict_stone = jobs.predict_stone

    def predict_then_delete_account(photos):
        prediction = predict_stone(photos)
        delete_account(collector.id)
        return prediction

    monkeypatch.setattr(jobs, "predict_stone", predict_then_delete_account)

    jobs.process_identification(identification.id)

    assert not Identification.objects.exists()


@pytest.fixture
def _disconnect_broker(settings, monkeypatch, closed_port):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    with Connection(f"redis://127.0.0.1:{closed_port}") as connection:
        send_task = partial(run_identification.apply_async, connection=connection)
        monkeypatch.setattr(run_identification, "apply_async", send_task)
        yield


@pytest.mark.usefixtures("_disconnect_broker")
def test_broker_outage_fails_without_charge(identify_photo, amethyst_photo):
    result = identify_photo(amethyst_photo)

    assert (result["status"], User.objects.get().credits_used) == ("failed", 0)


def test_failed_charge_rolls_back_result(identify_photo, amethyst_photo, monkeypatch):
    monkeypatch.setattr(jobs, "charge_credit", Mock(side_effect=OperationalError))

    result = identify_photo(amethyst_photo)

    assert (result["status"], result["candidates"]) == ("failed", [])


def test_rolled_back_identification_enqueues_no_task(
    collector, amethyst_photo, run_tasks, monkeypatch
):
    monkeypatch.setattr(run_identification, "apply_async", Mock())

    with run_tasks(), transaction.atomic():
        create_identification(collector.id, amethyst_photo)
        transaction.set_rollback(True)

    run_identification.apply_async.assert_not_called()


@pytest.mark.django_db(transaction=True)
def test_photo_deleted_as_job_finishes_does_not_deadlock(collector, amethyst_photo):
    identification = IdentificationFactory(user=collector, photo=amethyst_photo, status="pending")
    delete_photo = partial(delete_unreferenced_photos, [amethyst_photo.id])

    with run_before_statement('INSERT INTO "identification_candidate"', delete_photo):
        jobs.process_identification(identification.id)

    assert Identification.objects.values_list("status", "photo").get() == ("done", None)
