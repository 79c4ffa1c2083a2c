import re

from django.core import mail

from tests.clients import ApiClient


def post_start(ip_address="127.0.0.1", **body):
    return ApiClient().post("/auth/start", body, REMOTE_ADDR=ip_address)


def request_code(ip_address="127.0.0.1", **body):
    """Start a sign-in and return the body that verifies it."""
    sign_in_id = post_start(ip_address, **body).json()["signInId"]
    return {"signInId": sign_in_id, "code": re.search(r"\d{6}", mail.outbox[-1].body)[0]}


def post_verify(credentials):
    return ApiClient().post("/auth/verify", credentials)


def post_incorrect_code(credentials):
    incorrect_code = "000000" if credentials["code"] != "000000" else "111111"
    return post_verify({**credentials, "code": incorrect_code})


def obtain_tokens(**body):
    return post_verify(request_code(**body)).json()


def get_account(tokens):
    return ApiClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {tokens['accessToken']}")
