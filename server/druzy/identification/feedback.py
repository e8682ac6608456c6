"""What users decided their stones were, and how often the model agreed."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, F, Q

from druzy.guide.models import Crystal
from druzy.identification.models import Candidate, Identification

MOST_CORRECTED_CRYSTAL_COUNT = 10


@dataclass(frozen=True)
class CorrectedCrystal:
    crystal_id: UUID
    choice_count: int
    correction_count: int


@dataclass(frozen=True)
class IdentificationStatistics:
    choice_count: int
    first_candidate_rate: float | None
    most_corrected_crystals: list[CorrectedCrystal]


def record_choice(identification: Identification, crystal: Crystal | None) -> None:
    """Record the crystal that the stone was saved as. None stands for "None of these"."""
    identification.chosen_crystal = crystal
    identification.has_choice = True
    identification.save(update_fields=["chosen_crystal", "has_choice"])


def calculate_statistics() -> IdentificationStatistics:
    """Summarise the results that had a candidate and that a user then saved."""
    first_candidates = Candidate.objects.filter(position=0, identification__has_choice=True)
    agreement_count = Count("id", filter=Q(crystal=F("identification__chosen_crystal")))
    totals = first_candidates.aggregate(choice_count=Count("id"), agreement_count=agreement_count)
    choice_count = totals["choice_count"]

    corrected_rows = (
        first_candidates.filter(crystal__isnull=False)
        .values("crystal_id")
        .annotate(choice_count=Count("id"), correction_count=Count("id") - agreement_count)
        .filter(correction_count__gt=0)
        .order_by("-correction_count", "choice_count", "crystal_id")
    )
    return IdentificationStatistics(
        choice_count=choice_count,
        first_candidate_rate=totals["agreement_count"] / choice_count if choice_count else None,
        most_corrected_crystals=[
            CorrectedCrystal(**row) for row in corrected_rows[:MOST_CORRECTED_CRYSTAL_COUNT]
        ],
    )
