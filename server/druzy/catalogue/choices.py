from django.db import models


class ImportField(models.TextChoices):
    """What a spreadsheet column holds. The labels are the headers of an export."""

    CATALOGUE_NUMBER = "catalogue_number", "Catalogue number"
    CUSTOM_NAME = "custom_name", "Name"
    CRYSTAL = "crystal", "Crystal"
    CUSTOM_CRYSTAL_NAME = "custom_crystal_name", "Crystal (not in guide)"
    CATEGORY = "category", "Category"
    LOCALITY = "locality", "Locality"
    STORAGE_LOCATION = "storage_location", "Storage location"
    ACQUIRED_ON = "acquired_on", "Acquired on"
    SOURCE = "source", "Source"
    PRICE = "price", "Price"
    CURRENCY = "currency", "Currency"
    WEIGHT_GRAMS = "weight_grams", "Weight (g)"
    WEIGHT_UNIT = "weight_unit", "Weight unit"
    INTENTION = "intention", "Intention"
    NOTES = "notes", "Notes"
    CREATED_AT = "created_at", "Date added"
    DRUZY_ID = "druzy_id", "Druzy ID"
    IGNORED = "ignored", "Ignored"


class DateOrder(models.TextChoices):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


class DecimalMark(models.TextChoices):
    POINT = "point"
    COMMA = "comma"


class ImportRowStatus(models.TextChoices):
    INVALID = "invalid"
    NEW = "new"
    DUPLICATE = "duplicate"


class PaperSize(models.TextChoices):
    A4 = "a4"
    LETTER = "letter"
