from django.db import models


class JobStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class PhysicalTest(models.TextChoices):
    """What a "Narrow it down" question asks the user to check."""

    TRANSPARENCY = "transparency"
    LUSTRE = "lustre"
    HEFT = "heft"
    MAGNET = "magnet"
    SCRATCH = "scratch"
    STREAK = "streak"


class Observation(models.TextChoices):
    """The outcome of a physical test."""

    TRANSPARENT = "transparent"
    TRANSLUCENT = "translucent"
    OPAQUE = "opaque"

    GLASSY = "glassy"
    METALLIC = "metallic"
    PEARLY = "pearly"
    WAXY = "waxy"
    DULL = "dull"

    LIGHT = "light"
    AVERAGE_WEIGHT = "average_weight"
    HEAVY = "heavy"

    MAGNETIC = "magnetic"
    NOT_MAGNETIC = "not_magnetic"

    SCRATCHED_BY_FINGERNAIL = "scratched_by_fingernail"
    SCRATCHED_BY_STEEL = "scratched_by_steel"
    HARDER_THAN_STEEL = "harder_than_steel"

    WHITE_STREAK = "white_streak"
    DARK_STREAK = "dark_streak"
    RED_STREAK = "red_streak"
    YELLOW_STREAK = "yellow_streak"
    GREEN_OR_BLUE_STREAK = "green_or_blue_streak"

    NOT_SURE = "not_sure"
