from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.feedback import record_choice
from druzy.identification.tests.factories import CandidateFactory

URL = "/identification-statistics"


def create_choice(suggested_crystal, chosen_crystal):
    record_choice(CandidateFactory(crystal=suggested_crystal).identification, chosen_crystal)


def test_rate_is_fraction_of_choices_that_kept_first_candidate(editor_client, amethyst):
    create_choice(amethyst, amethyst)
    create_choice(amethyst, amethyst)
    create_choice(amethyst, CrystalFactory())
    create_choice(amethyst, None)

    statistics = editor_client.get(URL).json()

    assert (statistics["choiceCount"], statistics["firstCandidateRate"]) == (4, 0.5)


def test_unsaved_results_are_not_counted(editor_client):
    CandidateFactory()

    assert editor_client.get(URL).json() == {
        "choiceCount": 0,
        "firstCandidateRate": None,
        "mostCorrectedCrystals": [],
    }


def test_most_corrected_crystal_comes_first(editor_client):
    citrine, jade, pyrite = CrystalFactory.create_batch(3)
    create_choice(citrine, citrine)
    create_choice(citrine, jade)
    create_choice(jade, citrine)
    create_choice(jade, None)
    create_choice(pyrite, pyrite)

    assert editor_client.get(URL).json()["mostCorrectedCrystals"] == [
        {"crystalId": str(jade.id), "choiceCount": 2, "correctionCount": 2},
        {"crystalId": str(citrine.id), "choiceCount": 2, "correctionCount": 1},
    ]
