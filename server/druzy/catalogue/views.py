from django.http import HttpResponse, StreamingHttpResponse
from django.utils import timezone
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from druzy.accounts.authentication import get_current_user
from druzy.catalogue.exceptions import InvalidCsvError
from druzy.catalogue.export.archive import check_photo_storage, stream_archive
from druzy.catalogue.item_import.plan import plan_import
from druzy.catalogue.item_import.rows import Conventions
from druzy.catalogue.item_import.services import import_spreadsheet
from druzy.catalogue.item_import.spreadsheet import read_spreadsheet
from druzy.catalogue.labels.sheet import render_labels
from druzy.catalogue.serializers import (
    ImportReportSerializer,
    ItemImportSerializer,
    LabelSheetSerializer,
)
from druzy.core.csv_tables import CsvError
from druzy.core.exceptions import NotFoundError
from druzy.core.serializers import validate_data


class ExportItemsView(APIView):
    throttle_scope = "bulk_transfer"

    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        """A ZIP of `collection.csv` and every photo."""
        user = get_current_user(request)
        check_photo_storage(user)
        return StreamingHttpResponse(
            stream_archive(user),
            content_type="application/zip",
            headers=build_download_headers(f"druzy-collection-{timezone.localdate()}.zip"),
        )


class ImportItemsView(APIView):
    parser_classes = [CamelCaseMultiPartParser]
    throttle_scope = "bulk_transfer"

    @extend_schema(request=ItemImportSerializer, responses=ImportReportSerializer)
    def post(self, request: Request) -> Response:
        """Adds every row that is not yet in the collection, or none if any row is invalid."""
        data = validate_data(ItemImportSerializer, request.data)
        conventions = Conventions(data.get("date_order"), data.get("decimal_mark"))
        try:
            spreadsheet = read_spreadsheet(data["file"], data["column_fields"], conventions)
        except CsvError as error:
            raise InvalidCsvError(str(error)) from error

        run_import = plan_import if data["dry_run"] else import_spreadsheet
        plan = run_import(get_current_user(request), spreadsheet)
        return Response(ImportReportSerializer(plan).data)


class CreateLabelSheetView(APIView):
    throttle_scope = "bulk_transfer"

    @extend_schema(
        request=LabelSheetSerializer, responses={(200, "application/pdf"): OpenApiTypes.BINARY}
    )
    def post(self, request: Request) -> HttpResponse:
        """A PDF with one label for each item, in catalogue order."""
        data = validate_data(LabelSheetSerializer, request.data)
        item_ids = set(data["item_ids"])
        own_items = get_current_user(request).items.prefetch_related("crystal")
        items = list(own_items.filter(id__in=item_ids).order_by("catalogue_number"))
        if len(items) < len(item_ids):
            raise NotFoundError

        return HttpResponse(
            render_labels(items, data["paper_size"]),
            content_type="application/pdf",
            headers=build_download_headers("druzy-labels.pdf"),
        )


def build_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}
