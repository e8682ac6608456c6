from rest_framework import status
from rest_framework.exceptions import APIException

from druzy.accounts.models import FREE_ITEM_LIMIT


class CollectionLimitExceededError(APIException):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "collection_limit_exceeded"
    default_detail = f"The free plan holds {FREE_ITEM_LIMIT} stones. Subscribe to add more."
