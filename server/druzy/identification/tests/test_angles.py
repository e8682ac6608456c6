from datetime import timedelta

import pytest
from django.utils import timezone

from druzy.accounts.models import User
from druzy.identification.jobs import predict_stone
from druzy.identification.models import Angle
from druzy.identification.tests.factories import (
    AngleFactory,
    CandidateFactory,
    IdentificationFactory,
)
from druzy.identification.tests.photos import create_blank_photo, create_spotted_stone_photo
from druzy.photos.tests.factories import PhotoFactory


@pytest.fixture
def identification(collector):
    return IdentificationFactory(user=collector, photo=create_blank_photo(collector))


@pytest.fixture
def add_angle(collector_client, run_tasks):
    def send_request(identification, photo):
        with run_tasks():
            url = f"/identifications/{identification.id}/angles"
            return collector_client.post(url, {"photoId": photo.id})

    return send_request


def test_result_uses_every_photo(collector, identification, add_angle, amethyst_photo):
    second_photo = create_spotted_stone_photo(collector, seed=1)
    add_angle(identification, second_photo)

    add_angle(identification, amethyst_photo)

    identification.refresh_from_db()
    expected = predict_stone([identification.photo, second_photo, amethyst_photo])
    assert identification.probabilities == pytest.approx(expected.probabilities)


def test_angle_does_not_charge_credit(identification, add_angle, amethyst_photo):
    add_angle(identification, amethyst_photo)

    assert (Angle.objects.get().status, User.objects.get().credits_used) == ("done", 0)


def test_user_without_credits_can_add_angle(identification, add_angle, amethyst_photo):
    User.objects.update(credits_used=3)

    assert add_angle(identification, amethyst_photo).json()["remainingAngleCount"] == 1


def test_repeated_photo_adds_one_angle(identification, add_angle, amethyst_photo):
    add_angle(identification, amethyst_photo)

    assert len(add_angle(identification, amethyst_photo).json()["angles"]) == 1


def test_third_angle_is_refused(identification, add_angle, amethyst_photo):
    AngleFactory.create_batch(2, identification=identification)

    assert add_angle(identification, amethyst_photo).status_code == 400


@pytest.mark.parametrize("angle_fields", [{"status": "failed"}, {"is_expired": True}])
def test_unsuccessful_angles_do_not_count(identification, add_angle, amethyst_photo, angle_fields):
    AngleFactory.create_batch(2, identification=identification, **angle_fields)

    assert add_angle(identification, amethyst_photo).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (61, 400)])
def test_angles_are_accepted_for_one_hour(
    collector, add_angle, amethyst_photo, age_minutes, expected_status
):
    created_at = timezone.now() - timedelta(minutes=age_minutes)
    identification = IdentificationFactory(user=collector, created_at=created_at)

    assert add_angle(identification, amethyst_photo).status_code == expected_status


@pytest.mark.parametrize("status", ["pending", "failed"])
def test_uncharged_identification_takes_no_angle(collector, add_angle, amethyst_photo, status):
    identification = IdentificationFactory(user=collector, status=status)

    assert add_angle(identification, amethyst_photo).status_code == 400


def test_angle_is_refused_while_another_is_pending(identification, add_angle, amethyst_photo):
    AngleFactory(identification=identification, status="pending")

    assert add_angle(identification, amethyst_photo).json()["code"] == "identification_in_progress"


def test_failed_angle_keeps_previous_result(identification, add_angle, amethyst_photo):
    candidate = CandidateFactory(identification=identification)
    amethyst_photo.image.storage.delete(amethyst_photo.image.name)

    add_angle(identification, amethyst_photo)

    assert (Angle.objects.get().status, identification.candidates.get()) == ("failed", candidate)


def test_photo_of_another_user_is_refused(identification, add_angle):
    assert list(add_angle(identification, PhotoFactory()).json()["fields"]) == ["photoId"]


def test_identification_of_another_user_is_not_found(add_angle, amethyst_photo):
    assert add_angle(IdentificationFactory(), amethyst_photo).status_code == 404
