import re

from django.core import mail
from rest_framework.test import APIClient


def request_code(email):
    APIClient().post("/auth/magic", {"email": email})
    return re.search(r"code is (\d{6})", mail.outbox[-1].body)[1]


def verify_code(email, code):
    return APIClient().post("/auth/magic/verify", {"email": email, "code": code})


def sign_in_with_code(email):
    return verify_code(email, request_code(email)).json()
