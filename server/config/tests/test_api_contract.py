"""Sends every operation in openapi.yaml valid and invalid requests that Schemathesis generates."""

import re

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.environment import SERVER_DIRECTORY, env
from druzy.accounts.tests.factories import EditorFactory
from druzy.accounts.tokens import issue_token
from druzy.collection.tests.factories import CategoryFactory, ItemPhotoFactory
from druzy.community.tests.factories import BlockFactory, PostFactory, ReportFactory
from druzy.content.tests.factories import HoroscopeFactory, TipFactory
from druzy.core.models import TimestampedModel
from druzy.directory.tests.factories import DirectoryListingFactory
from druzy.guide.tests.factories import CrystalFactory, CrystalPhotoFactory
from druzy.identification.jobs import process_identification
from druzy.identification.tests.factories import IdentificationFactory, ReferencePhotoFactory
from druzy.identification.tests.photos import create_amethyst_photo
from druzy.vendors.tests.factories import VendorFactory

# Requests per operation. Set the variable for a longer search.
EXAMPLE_COUNT = env.int("CONTRACT_EXAMPLE_COUNT", default=10)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
RESOURCES_BY_ID_FIELD = {
    "categoryId": "categories",
    "coverCrystalId": "crystals",
    "coverPhotoId": "photos",
    "crystalId": "crystals",
    "crystalIds": "crystals",
    "identificationId": "identifications",
    "itemIds": "items",
    "photoId": "photos",
    "photoIds": "photos",
}
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}", re.IGNORECASE)

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.yaml",
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
schema.app = get_wsgi_application()
operations = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture(autouse=True)
def _keep_test_transaction():
    """Stop requests from closing the database connection, as Django's test client does."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture
def editor(db):
    return EditorFactory(has_accepted_guidelines=True)


@pytest.fixture
def rows_by_resource(editor):
    photo = create_amethyst_photo(editor)
    crystal = CrystalPhotoFactory(crystal=CrystalFactory(name="Amethyst")).crystal
    identification = IdentificationFactory(user=editor, photo=photo, status="pending")
    process_identification(identification.id)
    post = ReportFactory(post=PostFactory(crystal=crystal)).post
    return {
        "articles": TipFactory(),
        "authors": BlockFactory(user=editor).author,
        "categories": CategoryFactory(user=editor),
        "crystals": crystal,
        "horoscopes": HoroscopeFactory(),
        "identifications": identification,
        "items": ItemPhotoFactory(item__user=editor, item__crystal=crystal).item,
        "listings": DirectoryListingFactory(),
        "photos": photo,
        "posts": post,
        "reference-photos": ReferencePhotoFactory(crystal=crystal),
        "vendors": VendorFactory(crystals=[crystal], practices=["transparency"]),
    }


def reference_existing_rows(case, rows_by_resource):
    """Replace generated IDs and versions, which would end every request in 400, 404 or 409."""
    row = rows_by_resource.get(case.path.split("/")[1])
    if "id" in case.path_parameters:
        case.path_parameters["id"] = str(row.id)

    def replace_value(value, field_name=None):
        match value:
            case dict():
                return {name: replace_value(child, name) for name, child in value.items()}
            case list():
                return [replace_value(child, field_name) for child in value]
            case str() if field_name in RESOURCES_BY_ID_FIELD and UUID_PATTERN.fullmatch(value):
                return str(rows_by_resource[RESOURCES_BY_ID_FIELD[field_name]].id)
        return value

    case.query = replace_value(case.query)
    case.body = replace_value(case.body)
    if isinstance(case.body, dict) and isinstance(row, TimestampedModel):
        case.body["updatedAt"] = row.updated_at.isoformat()


# The export streams asynchronously, for ASGI. WSGI keeps requests in the test's transaction.
@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous iterators")
@pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.label)
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_response_is_documented_and_not_a_server_error(operation, editor, rows_by_resource, data):
    mode = data.draw(strategies.sampled_from(schemathesis.GenerationMode))
    case = data.draw(operation.as_strategy(generation_mode=mode))
    reference_existing_rows(case, rows_by_resource)

    # Fixtures run once for all examples, so each example's changes are rolled back.
    with transaction.atomic():
        # Schemathesis's in-process client does not decompress responses.
        headers = {"Authorization": f"Bearer {issue_token(editor)}", "Accept-Encoding": "identity"}
        case.call_and_validate(headers=headers, checks=CHECKS)
        # Foreign keys are otherwise checked only on commit.
        connection.check_constraints()
        transaction.set_rollback(True)
