from collections import Counter
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from druzy.catalogue.choices import DateOrder, DecimalMark, ImportField, ImportRowStatus, PaperSize
from druzy.catalogue.exceptions import FileTooLargeError
from druzy.catalogue.item_import.columns import Column
from druzy.catalogue.item_import.plan import ImportPlan, PlannedRow
from druzy.collection.models import CollectionItem
from druzy.core.models import Fields

MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024
MAX_LABEL_COUNT = 1000
REPEATABLE_FIELDS = {ImportField.NOTES, ImportField.IGNORED}


class ItemImportSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True, help_text="CSV in UTF-8.")
    dry_run = serializers.BooleanField(default=False, help_text="Report without writing.")
    column_fields = serializers.ListField(
        child=serializers.ChoiceField(ImportField.choices),
        default=list,
        help_text="One part per column, in order. By default the headers decide.",
    )
    date_order = serializers.ChoiceField(
        DateOrder.choices, required=False, help_text="For dates that their column does not settle."
    )
    decimal_mark = serializers.ChoiceField(
        DecimalMark.choices,
        required=False,
        help_text="For numbers that their column does not settle.",
    )

    def validate_file(self, file: "UploadedFile[bytes]") -> bytes:
        content = file.read(MAX_FILE_BYTE_COUNT + 1)
        if len(content) > MAX_FILE_BYTE_COUNT:
            raise FileTooLargeError
        return content

    def validate_column_fields(self, names: list[str]) -> list[ImportField]:
        fields = [ImportField(name) for name in names]
        for field, column_count in Counter(fields).items():
            if column_count > 1 and field not in REPEATABLE_FIELDS:
                raise serializers.ValidationError(f"Match only one column to {field.label}.")
        return fields


class ImportColumnSerializer(serializers.Serializer[Column]):
    header = serializers.CharField(allow_blank=True)
    field = serializers.ChoiceField(ImportField.choices)
    samples = serializers.ListField(child=serializers.CharField())


class ImportedValuesSerializer(serializers.ModelSerializer[CollectionItem]):
    class Meta:
        model = CollectionItem
        fields = [
            "crystal_id",
            "custom_crystal_name",
            "custom_name",
            "locality",
            "storage_location",
            "acquired_on",
            "source",
            "price",
            "currency",
            "weight_grams",
            "intention",
            "notes",
        ]
        # Keeps the length limits, which an invalid row exceeds, out of the response schema.
        read_only_fields = fields


class ImportRowSerializer(serializers.Serializer[PlannedRow]):
    row_number = serializers.IntegerField(source="parsed.number")
    status = serializers.ChoiceField(ImportRowStatus.choices)
    messages = serializers.ListField(
        child=serializers.CharField(), help_text="An invalid row's errors, or a new row's warnings."
    )
    catalogue_number = serializers.IntegerField(allow_null=True, help_text="Null: the next number.")
    category_name = serializers.CharField(allow_blank=True)
    item = ImportedValuesSerializer()


class ImportReportSerializer(serializers.Serializer[ImportPlan]):
    columns = ImportColumnSerializer(many=True)
    rows = ImportRowSerializer(
        many=True, source="preview_rows", help_text="At most 50 rows, invalid ones first."
    )
    new_count = serializers.SerializerMethodField()
    duplicate_count = serializers.SerializerMethodField()
    invalid_count = serializers.SerializerMethodField()
    needs_date_order = serializers.BooleanField()
    needs_decimal_mark = serializers.BooleanField()
    remaining_capacity = serializers.IntegerField(
        allow_null=True, help_text="Items that the plan allowed before this import. Null: no limit."
    )

    def get_new_count(self, plan: ImportPlan) -> int:
        return len(plan.new_rows)

    def get_duplicate_count(self, plan: ImportPlan) -> int:
        return len(plan.duplicate_rows)

    def get_invalid_count(self, plan: ImportPlan) -> int:
        return len(plan.invalid_rows)


class LabelSheetSerializer(serializers.Serializer[Any]):
    item_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, help_text=f"At most {MAX_LABEL_COUNT}."
    )
    paper_size = serializers.ChoiceField(PaperSize.choices, default=PaperSize.A4)

    def validate(self, attrs: Fields) -> Fields:
        if len(attrs["item_ids"]) > MAX_LABEL_COUNT:
            raise serializers.ValidationError(f"Choose up to {MAX_LABEL_COUNT:,} stones at a time.")
        return attrs
