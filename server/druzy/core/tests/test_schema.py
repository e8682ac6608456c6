from io import StringIO

import pytest
import yaml
from django.core.management import call_command


@pytest.fixture(scope="module")
def schema():
    output = StringIO()
    call_command("spectacular", "--fail-on-warn", "--validate", stdout=output)
    return yaml.safe_load(output.getvalue())


@pytest.mark.parametrize(
    ("method", "path", "expected_id"),
    [
        ("get", "/crystals", "listCrystals"),
        ("post", "/crystals", "createCrystal"),
        ("get", "/crystals/{id}", "getCrystal"),
        ("patch", "/crystals/{id}", "updateCrystal"),
        ("delete", "/account", "deleteAccount"),
        ("get", "/photos/{id}/thumbnail", "getPhotoThumbnail"),
        ("post", "/auth/signin", "signIn"),
    ],
)
def test_operation_id_starts_with_verb(schema, method, path, expected_id):
    assert schema["paths"][path][method]["operationId"] == expected_id


@pytest.mark.parametrize("status_range", ["4XX", "5XX"])
def test_operation_documents_error_envelope(schema, status_range):
    content = schema["paths"]["/photos/{id}"]["get"]["responses"][status_range]["content"]

    assert content["application/json"]["schema"] == {"$ref": "#/components/schemas/ErrorEnvelope"}


def test_enum_is_named_after_choices_class(schema):
    assert schema["components"]["schemas"]["Role"]["enum"] == ["collector", "editor"]


@pytest.mark.parametrize(("name", "is_required"), [("Crystal", True), ("CrystalRequest", False)])
def test_field_with_default_is_required_only_in_responses(schema, name, is_required):
    assert ("aliases" in schema["components"]["schemas"][name]["required"]) is is_required


def test_development_routes_are_left_out(schema):
    assert "/dev/subscription" not in schema["paths"]
