import json
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from uuid import uuid4

import httpx
from websockets.sync.client import connect

from foyer.accounts.models import DeviceSession
from foyer.accounts.tokens import issue_tokens
from foyer.events.models import Event
from foyer.events.tests.factories import EventFactory
from foyer.mail.models import OutgoingMail
from foyer.notifications.models import PendingDelivery, PushToken
from foyer.tenants.tests.factories import MembershipFactory
from stack.processes import wait_until
from stack.production_stack import PROXY_HEADERS


@cache
def get_http_client(stack):
    """Return a client that opens a connection per request, as a TLS proxy does by default."""
    limits = httpx.Limits(max_keepalive_connections=0)
    return httpx.Client(
        base_url=stack.http_url, headers=PROXY_HEADERS, limits=limits, timeout=60, trust_env=False
    )


class Member:
    """A new member of the active tenant, signed in on a phone that has a push token."""

    def __init__(self, stack, membership=None):
        self.stack = stack
        self.membership = membership or MembershipFactory()
        self.push_token = uuid4().hex
        user = self.membership.user
        device_session = DeviceSession.objects.create(user=user)
        PushToken.objects.create(
            user=user, device_session=device_session, token=self.push_token, platform="android"
        )
        self.access_token = issue_tokens(device_session.id).access_token
        self.headers = {
            "Authorization": f"Bearer {self.access_token}",
            "X-Tenant-Id": str(self.membership.tenant_id),
        }

    def send_request(self, method, path, **options):
        return get_http_client(self.stack).request(method, path, headers=self.headers, **options)

    def put_rsvp(self, event, status):
        return self.send_request("PUT", f"/events/{event.id}/rsvp", json={"status": status})

    def mute_kind(self, kind):
        body = {"kind": kind, "isEnabled": False}
        self.send_request("PUT", "/notifications/preferences", json=body).raise_for_status()

    def upload_file(self, content):
        return self.send_request("POST", "/uploads", files={"file": ("notes.txt", content)})

    def count_pushes(self):
        return self.stack.relay.list_tokens().count(self.push_token)

    def count_records(self):
        return self.membership.notifications.count()

    @contextmanager
    def open_socket(self):
        with connect(self.stack.socket_url, proxy=None) as websocket:
            websocket.send(json.dumps({"accessToken": self.access_token}))
            receive_frame(websocket, "ready")
            yield websocket


def receive_frame(websocket, event_name, timeout_seconds=25):
    """Skip to the next `event_name` frame. The default timeout is below the heartbeat interval."""
    while (frame := json.loads(websocket.recv(timeout_seconds)))["event"] != event_name:
        pass
    return frame


@dataclass
class FullEvent:
    event: Event
    attendee: Member
    waitlisted_member: Member

    def cancel_attendance(self):
        return self.attendee.put_rsvp(self.event, "not_going")


def create_full_event(stack):
    full_event = FullEvent(EventFactory(capacity=1), Member(stack), Member(stack))
    full_event.attendee.put_rsvp(full_event.event, "going").raise_for_status()
    full_event.waitlisted_member.put_rsvp(full_event.event, "waitlisted").raise_for_status()
    return full_event


def wait_for_deliveries():
    wait_until(lambda: not PendingDelivery.objects.exists(), "an empty delivery outbox")
    wait_until(lambda: not OutgoingMail.objects.exists(), "an empty mail queue")


def sign_in_by_email(stack, email):
    """Return the code and the tokens of a sign-in through the stack's SMTP server."""
    client = get_http_client(stack)
    sign_in_id = client.post("/auth/start", json={"email": email}).json()["signInId"]
    code = stack.smtp.read_sign_in_code(email)
    return code, client.post("/auth/verify", json={"signInId": sign_in_id, "code": code}).json()
