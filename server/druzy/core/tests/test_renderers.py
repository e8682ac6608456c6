import json

import pytest

from druzy.core.renderers import CamelCaseJSONRenderer


@pytest.mark.parametrize(
    ("data", "expected_json"),
    [
        pytest.param({"specific_gravity_min": 2}, {"specificGravityMin": 2}, id="key"),
        pytest.param({"rows": [{"photo_id": None}]}, {"rows": [{"photoId": None}]}, id="nested"),
        pytest.param(({"photo_id": 1},), [{"photoId": 1}], id="tuple"),
        pytest.param({"status": ["past_due"]}, {"status": ["past_due"]}, id="value"),
    ],
)
def test_only_keys_become_camel_case(data, expected_json):
    assert json.loads(CamelCaseJSONRenderer().render(data)) == expected_json
