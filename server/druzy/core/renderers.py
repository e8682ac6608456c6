from functools import lru_cache
from typing import Any

import orjson
from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


class CamelCaseJSONRenderer(JSONRenderer):
    """Unlike the library's renderer, converts each field name once, not once for every row."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        if data is None:
            return b""
        # Decimals and UTC times are written as DRF's fields write them.
        return orjson.dumps(camelize_keys(data), default=str, option=orjson.OPT_UTC_Z)


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_key(key): camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    if isinstance(data, CONTAINER_TYPES):
        return [camelize_keys(value) for value in data]
    return data


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    return camelize_re.sub(underscore_to_camel, key)
