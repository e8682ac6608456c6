import pytest

from druzy.accounts.models import User
from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.narrowing import calculate_likelihood
from druzy.identification.tests.factories import IdentificationFactory


@pytest.fixture
def identification(collector, amethyst):
    CrystalFactory(name="Fluorite", hardness_min=4, hardness_max=4, care_tips="It chips easily.")
    CrystalFactory(name="Lepidolite", hardness_min=2, hardness_max=2, lustres=["pearly"])
    probabilities = {"amethyst": 0.55, "fluorite": 0.3, "lepidolite": 0.15}
    return IdentificationFactory(
        user=collector, probabilities=probabilities, is_stone=True, question_order=["scratch"]
    )


@pytest.fixture
def send_answers(collector_client):
    def send_request(identification, **observations):
        answers = [{"test": test, "observation": value} for test, value in observations.items()]
        url = f"/identifications/{identification.id}/answers"
        return collector_client.put(url, {"answers": answers})

    return send_request


def get_confidences(response):
    return {row["name"]: row["confidence"] for row in response.json()["candidates"]}


def test_answer_promotes_matching_candidate(identification, send_answers):
    response = send_answers(identification, scratch="scratched_by_steel")

    assert list(get_confidences(response)) == ["Fluorite"]


def test_tip_follows_new_top_candidate(identification, send_answers):
    response = send_answers(identification, scratch="scratched_by_steel")

    assert response.json()["tip"] == "It chips easily."


def test_answer_promotes_label_that_was_below_threshold(identification, send_answers):
    response = send_answers(identification, lustre="pearly")

    assert response.json()["candidates"][0]["name"] == "Lepidolite"


def test_mismatch_lowers_candidate_without_removing_it(identification, send_answers):
    response = send_answers(identification, lustre="pearly")

    assert get_confidences(response)["Amethyst"] < 0.55


def test_not_sure_changes_no_confidence(identification, send_answers):
    response = send_answers(identification, scratch="not_sure")

    assert get_confidences(response) == pytest.approx({"Amethyst": 0.55, "Fluorite": 0.3})


def test_clearing_answers_restores_first_result(identification, send_answers):
    send_answers(identification, scratch="scratched_by_steel")

    response = send_answers(identification)

    assert get_confidences(response) == pytest.approx({"Amethyst": 0.55, "Fluorite": 0.3})


def test_result_has_three_candidates_at_most(identification, send_answers):
    identification.probabilities = dict.fromkeys(["agate", "jade", "onyx", "opal"], 0.25)
    identification.save()

    assert len(get_confidences(send_answers(identification, heft="not_sure"))) == 3


def test_answers_do_not_charge_credit(identification, send_answers):
    send_answers(identification, scratch="scratched_by_steel")

    assert User.objects.get().credits_used == 0


def test_most_separating_harmless_question_comes_first(identification, send_answers):
    assert send_answers(identification).json()["questions"][0]["test"] == "lustre"


def test_questions_that_can_mark_stone_come_last(identification, send_answers):
    questions = send_answers(identification).json()["questions"]

    assert [question["canMarkStone"] for question in questions] == [False] * 4 + [True] * 2


def test_every_question_offers_not_sure(identification, send_answers):
    questions = send_answers(identification).json()["questions"]

    assert {question["observations"][-1] for question in questions} == {"not_sure"}


def test_observation_of_another_question_is_refused(identification, send_answers):
    assert send_answers(identification, magnet="glassy").status_code == 400


def test_question_answered_twice_is_refused(identification, collector_client):
    answers = [{"test": "heft", "observation": "heavy"}] * 2

    response = collector_client.put(
        f"/identifications/{identification.id}/answers", {"answers": answers}
    )

    assert response.json()["fields"] == {"answers": ["Answer each question once."]}


def test_photo_without_stone_cannot_be_narrowed_down(identification, send_answers):
    identification.is_stone = False
    identification.save()

    assert send_answers(identification, heft="heavy").status_code == 400


def test_identification_of_another_user_is_not_found(send_answers):
    assert send_answers(IdentificationFactory(), heft="heavy").status_code == 404


@pytest.mark.parametrize(
    ("test", "observation", "matching_fields"),
    [
        ("transparency", "opaque", {"transparencies": ["translucent", "opaque"]}),
        ("lustre", "waxy", {"lustres": ["resinous"]}),
        ("heft", "light", {"specific_gravity_min": 1.05}),
        ("heft", "heavy", {"specific_gravity_max": 5}),
        ("magnet", "magnetic", {"magnetism": "weak"}),
        ("scratch", "scratched_by_fingernail", {"hardness_min": 2}),
        ("streak", "red_streak", {"streak": "brown"}),
        ("streak", "dark_streak", {"streak": "unknown"}),
    ],
)
def test_observation_favours_matching_crystal_over_quartz(test, observation, matching_fields):
    answer = {"test": test, "observation": observation}
    quartz, matching_crystal = CrystalFactory.build(), CrystalFactory.build(**matching_fields)

    assert calculate_likelihood(answer, matching_crystal) > calculate_likelihood(answer, quartz)
