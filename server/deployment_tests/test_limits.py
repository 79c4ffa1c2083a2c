"""One client or one slow service cannot occupy a process."""

from concurrent.futures import ThreadPoolExecutor, as_completed
from http.client import HTTPConnection
from itertools import islice
from urllib.parse import urlsplit

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.frames import CloseCode
from websockets.sync.client import connect

from config.socket_limits import MAX_MESSAGE_BYTES
from deployment_tests.support import Member, get_http_client
from foyer.tenants.tests.factories import MembershipFactory
from foyer.uploads.models import MAX_UPLOAD_BYTES
from stack.production_stack import PROXY_HEADERS

SIGN_IN_COUNT = 30
# Six slots in each of two workers.
SMTP_SLOT_COUNT = 12


def start_sign_ins(stack, executor):
    post = get_http_client(stack).post
    emails = [membership.email for membership in MembershipFactory.create_batch(SIGN_IN_COUNT)]
    return [executor.submit(post, "/auth/start", json={"email": email}) for email in emails]


def test_simultaneous_sign_ins_all_succeed(stack, tenant):
    with ThreadPoolExecutor(SIGN_IN_COUNT) as executor:
        sign_ins = start_sign_ins(stack, executor)

    assert all(sign_in.result().is_success for sign_in in sign_ins)


def test_api_answers_while_sign_ins_wait_for_smtp(stack, tenant):
    member = Member(stack)
    stack.smtp.is_hanging = True
    with ThreadPoolExecutor(SIGN_IN_COUNT) as executor:
        sign_ins = start_sign_ins(stack, executor)
        refused_sign_ins = list(islice(as_completed(sign_ins), SIGN_IN_COUNT - SMTP_SLOT_COUNT))

        member.send_request("GET", "/home").raise_for_status()

        assert not all(sign_in.done() for sign_in in sign_ins)
        stack.smtp.is_hanging = False
    assert {sign_in.result().status_code for sign_in in refused_sign_ins} == {503}


def test_upload_with_invalid_token_is_read_before_401(stack):
    """Like nginx, HTTPConnection fails if the server closes while the body is being sent."""
    connection = HTTPConnection(urlsplit(stack.http_url).netloc, timeout=60)
    headers = {**PROXY_HEADERS, "Authorization": "Bearer invalid", "Connection": "close"}

    connection.request("POST", "/uploads", bytes(MAX_UPLOAD_BYTES), headers)

    assert connection.getresponse().status == 401


def test_socket_refuses_oversized_message(stack):
    with connect(stack.socket_url, proxy=None) as websocket:
        websocket.send("a" * (MAX_MESSAGE_BYTES + 1))

        with pytest.raises(ConnectionClosedError) as error:
            websocket.recv(timeout=25)

    assert error.value.rcvd.code == CloseCode.MESSAGE_TOO_BIG
