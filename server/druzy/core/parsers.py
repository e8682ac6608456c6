from typing import Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class CamelCaseJSONParser(JSONParser):
    """Unlike the library's parser, answers NaN and excessive nesting with 400."""

    def parse(self, *args: Any, **kwargs: Any) -> Any:
        try:
            return underscoreize(super().parse(*args, **kwargs), **api_settings.JSON_UNDERSCOREIZE)
        except RecursionError as error:
            raise ParseError("JSON body is nested too deeply") from error
