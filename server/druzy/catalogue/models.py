from django.contrib.postgres.fields import ArrayField
from django.db import models

from druzy.collection.models import CollectionItem


class ImportRecord(models.Model):
    """The row that an item was imported from, so that it is recognised after the item is edited."""

    item = models.OneToOneField(
        CollectionItem, models.CASCADE, primary_key=True, related_name="import_record"
    )
    fingerprints = ArrayField(models.CharField(max_length=64))

    def __str__(self) -> str:
        return str(self.item_id)
