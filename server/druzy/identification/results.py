"""Turns an identification's probabilities and answers into what the user sees."""

from collections.abc import Collection, Mapping

from druzy.accounts.models import User
from druzy.accounts.services import lock_user
from druzy.guide.models import Crystal
from druzy.guide.names import match_crystals
from druzy.identification.inference.ranking import Prediction, rank_labels, select_candidates
from druzy.identification.models import Candidate, Identification
from druzy.identification.narrowing import apply_answers, order_questions
from druzy.identification.questions import PHYSICAL_FIELDS
from druzy.photos.services import lock_photos

DAYLIGHT_TIP = "Try again in daylight, with the stone on a plain background."
# The labels whose differences decide the order of the questions.
LEADING_LABEL_COUNT = 10


def lock_result(identification: Identification) -> User:
    """Take the locks that a write of the result needs, and return the user's current row."""
    user = lock_user(identification.user_id)
    # Deleting the photo locks it and then the identification, so the other order can deadlock.
    if identification.photo_id:
        lock_photos([identification.photo_id])
    return user


def save_result(identification: Identification) -> None:
    """Replace the candidates, the tip and the order of the questions."""
    probabilities = calculate_posterior(identification)
    leading_labels = [ranked.label for ranked in rank_labels(probabilities)[:LEADING_LABEL_COUNT]]
    crystals = match_labels(leading_labels)

    selected_labels = select_candidates(Prediction(probabilities, identification.is_stone))
    candidates = []
    for position, selected in enumerate(selected_labels):
        crystal = crystals.get(selected.label)
        candidates.append(
            Candidate(
                identification=identification,
                position=position,
                crystal=crystal,
                name=crystal.name if crystal else format_label(selected.label),
                confidence=selected.confidence,
            )
        )
    identification.candidates.all().delete()
    Candidate.objects.bulk_create(candidates)

    top_crystal = candidates[0].crystal if candidates else None
    identification.tip = top_crystal.care_tips if top_crystal else DAYLIGHT_TIP
    questions = order_questions({crystals[label]: probabilities[label] for label in crystals})
    identification.question_order = [question.test for question in questions]
    identification.save(update_fields=["tip", "question_order"])


def calculate_posterior(identification: Identification) -> Mapping[str, float]:
    probabilities: dict[str, float] = identification.probabilities
    # A first result has no answers, and so need not load every label's guide entry.
    if not identification.answers:
        return probabilities
    return apply_answers(probabilities, match_labels(probabilities), identification.answers)


def match_labels(labels: Collection[str]) -> dict[str, Crystal]:
    """Map labels to guide entries by slug, or else by name or alias. Unmatched ones are omitted."""
    entries = Crystal.objects.only("slug", "name", "care_tips", *PHYSICAL_FIELDS)
    crystals = entries.in_bulk(list(labels), field_name="slug")
    labels_by_name = {format_label(label): label for label in labels if label not in crystals}
    if labels_by_name:
        for name, crystal in match_crystals(labels_by_name).items():
            crystals[labels_by_name[name]] = crystal
    return crystals


def format_label(label: str) -> str:
    return label.replace("-", " ").capitalize()
