"""What users decided their stones were, and how often the model agreed."""

from druzy.guide.models import Crystal
from druzy.identification.models import Identification


def record_choice(identification: Identification, crystal: Crystal | None) -> None:
    """Record the crystal that the stone was saved as. None stands for "None of these"."""
    identification.chosen_crystal = crystal
    identification.has_choice = True
    identification.save(update_fields=["chosen_crystal", "has_choice"])
