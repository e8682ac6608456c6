from rest_framework import status
from rest_framework.exceptions import APIException


class BillingUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "billing_unavailable"
    default_detail = "Subscriptions aren't available right now. Your plan hasn't changed."
