from django.db import models


class Colour(models.TextChoices):
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"
    BROWN = "brown"
    BLACK = "black"
    WHITE = "white"
    GREY = "grey"
    COLOURLESS = "colourless"
    GOLD = "gold"
    SILVER = "silver"
    MULTICOLOUR = "multicolour"


class Chakra(models.TextChoices):
    ROOT = "root"
    SACRAL = "sacral"
    SOLAR_PLEXUS = "solar_plexus"
    HEART = "heart"
    THROAT = "throat"
    THIRD_EYE = "third_eye"
    CROWN = "crown"


class Intention(models.TextChoices):
    CALM = "calm"
    SLEEP = "sleep"
    PROTECTION = "protection"
    LOVE = "love"
    ABUNDANCE = "abundance"
    CONFIDENCE = "confidence"
    CLARITY = "clarity"
    CREATIVITY = "creativity"
    GROUNDING = "grounding"
    INTUITION = "intuition"
    ENERGY = "energy"
    COMMUNICATION = "communication"
    CHANGE = "change"
    JOY = "joy"


class ZodiacSign(models.TextChoices):
    ARIES = "aries"
    TAURUS = "taurus"
    GEMINI = "gemini"
    CANCER = "cancer"
    LEO = "leo"
    VIRGO = "virgo"
    LIBRA = "libra"
    SCORPIO = "scorpio"
    SAGITTARIUS = "sagittarius"
    CAPRICORN = "capricorn"
    AQUARIUS = "aquarius"
    PISCES = "pisces"


class Streak(models.TextChoices):
    """White also stands for a colourless streak, and for a stone harder than the plate."""

    WHITE = "white"
    GREY = "grey"
    BLACK = "black"
    BROWN = "brown"
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    BLUE = "blue"
    PINK = "pink"
    PURPLE = "purple"
    UNKNOWN = "unknown"


class Lustre(models.TextChoices):
    VITREOUS = "vitreous"
    METALLIC = "metallic"
    PEARLY = "pearly"
    SILKY = "silky"
    WAXY = "waxy"
    RESINOUS = "resinous"
    GREASY = "greasy"
    ADAMANTINE = "adamantine"
    DULL = "dull"


class Transparency(models.TextChoices):
    TRANSPARENT = "transparent"
    TRANSLUCENT = "translucent"
    OPAQUE = "opaque"


class CrystalSystem(models.TextChoices):
    """Mixed stands for rocks, aggregates and mineral groups."""

    CUBIC = "cubic"
    TETRAGONAL = "tetragonal"
    HEXAGONAL = "hexagonal"
    TRIGONAL = "trigonal"
    ORTHORHOMBIC = "orthorhombic"
    MONOCLINIC = "monoclinic"
    TRICLINIC = "triclinic"
    AMORPHOUS = "amorphous"
    MIXED = "mixed"


class Magnetism(models.TextChoices):
    """As felt with a household magnet."""

    NONE = "none"
    WEAK = "weak"
    STRONG = "strong"


class CareRating(models.TextChoices):
    """How a stone tolerates water or sunlight."""

    SAFE = "safe"
    CAUTION = "caution"
    AVOID = "avoid"
    UNKNOWN = "unknown"


class ToxicityRating(models.TextChoices):
    SAFE = "safe"
    CAUTION = "caution"
    TOXIC = "toxic"
    UNKNOWN = "unknown"


class ArtworkShape(models.TextChoices):
    CLUSTER = "cluster"
    POINT = "point"
    COLUMN = "column"
    BLADE = "blade"
    CUBES = "cubes"
    TUMBLED = "tumbled"
    SLICE = "slice"
    GEODE = "geode"
    BOTRYOIDAL = "botryoidal"


class ArtworkPattern(models.TextChoices):
    PLAIN = "plain"
    CLOUDY = "cloudy"
    STRIPED = "striped"
    SPECKLED = "speckled"
    VEINED = "veined"
