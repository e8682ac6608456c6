from collections import Counter
from datetime import date
from functools import partial

import pytest

from druzy.accounts.models import User
from druzy.accounts.tests.clients import create_client
from druzy.core.tests.concurrency import run_concurrently
from druzy.identification.jobs import process_identification
from druzy.identification.models import Identification
from druzy.identification.tests.factories import IdentificationFactory
from druzy.identification.tests.photos import create_blank_photo


def update_user(user, **fields):
    User.objects.filter(id=user.id).update(**fields)


def get_credits_remaining(client):
    return client.get("/account").json()["creditsRemaining"]


def test_done_identification_charges_one_credit(identify_photo, amethyst_photo, collector_client):
    identify_photo(amethyst_photo)

    assert get_credits_remaining(collector_client) == 2


def test_result_without_candidates_charges_one_credit(identify_photo, collector, collector_client):
    identify_photo(create_blank_photo(collector))

    assert get_credits_remaining(collector_client) == 2


def test_pending_identification_does_not_charge_credit(collector_client, amethyst_photo):
    collector_client.post("/identifications", {"photoId": amethyst_photo.id})

    assert get_credits_remaining(collector_client) == 3


def test_user_without_credits_is_refused(collector, collector_client, amethyst_photo):
    update_user(collector, credits_used=3)

    response = collector_client.post("/identifications", {"photoId": amethyst_photo.id})

    assert (response.status_code, response.json()["code"]) == (402, "no_credits")
    assert not Identification.objects.exists()


def test_pending_identification_reserves_last_credit(collector, collector_client, amethyst_photo):
    update_user(collector, credits_used=2)
    IdentificationFactory(user=collector, status="pending")

    response = collector_client.post("/identifications", {"photoId": amethyst_photo.id})

    assert (response.status_code, response.json()["code"]) == (409, "identification_in_progress")


def test_expired_identification_reserves_no_credit(collector, identify_photo, amethyst_photo):
    update_user(collector, credits_used=2)
    IdentificationFactory(user=collector, is_expired=True)

    assert identify_photo(amethyst_photo)["status"] == "done"


def test_first_identification_of_month_resets_count(
    collector, collector_client, identify_photo, amethyst_photo
):
    update_user(collector, credits_used=3, credits_period_start=date(2020, 1, 1))

    identify_photo(amethyst_photo)

    assert get_credits_remaining(collector_client) == 2


@pytest.mark.parametrize("plan_status", ["active", "past_due"])
def test_subscriber_has_no_limit(collector, identify_photo, amethyst_photo, plan_status):
    update_user(collector, credits_used=3, plan="monthly", plan_status=plan_status)

    assert identify_photo(amethyst_photo)["status"] == "done"


def test_canceled_subscriber_without_credits_is_refused(
    collector, collector_client, amethyst_photo
):
    update_user(collector, credits_used=3, plan="monthly", plan_status="canceled")

    response = collector_client.post("/identifications", {"photoId": amethyst_photo.id})

    assert response.json()["code"] == "no_credits"


def test_subscriber_keeps_free_credits(collector, identify_photo, amethyst_photo):
    update_user(collector, plan="monthly", plan_status="active")

    identify_photo(amethyst_photo)

    assert User.objects.get().credits_used == 0


@pytest.mark.django_db(transaction=True)
def test_eight_simultaneous_requests_for_last_credit_charge_one(collector, amethyst_photo):
    update_user(collector, credits_used=2)
    body = {"photoId": amethyst_photo.id}
    requests = [partial(create_client(collector).post, "/identifications", body) for _ in range(8)]

    responses = run_concurrently(requests)

    status_counts = Counter(response.status_code for response in responses)
    assert (status_counts[201], status_counts[402] + status_counts[409]) == (1, 7)
    assert User.objects.get().credits_used == 3


def test_redelivered_task_charges_once(collector, amethyst_photo):
    identification = IdentificationFactory(user=collector, photo=amethyst_photo, status="pending")
    process_identification(identification.id)

    process_identification(identification.id)

    assert User.objects.get().credits_used == 1


@pytest.mark.django_db(transaction=True)
def test_task_delivered_to_two_workers_charges_once(collector, amethyst_photo):
    identification = IdentificationFactory(user=collector, photo=amethyst_photo, status="pending")

    run_concurrently([partial(process_identification, identification.id)] * 2)

    assert User.objects.get().credits_used == 1
