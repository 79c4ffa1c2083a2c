from typing import NamedTuple

import pytest
from django.conf import settings

from foyer.core.locales import ClientLocale
from foyer.delivery.rendering import render_message
from foyer.delivery.tests.links import list_link_paths
from foyer.delivery.tests.test_kinds import BOOKING, EVENT, MEETING, STORED_EXAMPLES
from foyer.events.services.cancellation import cancel_events
from foyer.events.tests.factories import RsvpFactory
from foyer.notifications.kinds import Message
from foyer.notifications.models import Notification
from foyer.notifications.tests.factories import PushTokenFactory
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import ApiClient, create_member_client

TRANSLATED_LANGUAGES = sorted(dict(settings.LANGUAGES).keys() - {"en"})
# Their whole text is the organisation's own.
CONTENT_ONLY_KINDS = {"article_published", "post_published"}
GERMAN_CANCELLATION = Message("Abgesagt: Regatta", "Es war für Mi., 31. März, 19:00–20:00 geplant")
FRENCH_CANCELLATION = Message(
    "Événement annulé\N{NO-BREAK SPACE}: Regatta", "Il était prévu le mer. 31 mars, 21:00–22:00"
)
EXPECTED_CANCELLATIONS = [GERMAN_CANCELLATION, FRENCH_CANCELLATION]


class Reader(NamedTuple):
    membership: Membership
    client: ApiClient


def create_reader(language_tag, time_zone):
    """Return a member whose phone has made one request with these headers."""
    membership = MembershipFactory()
    client = create_member_client(membership)
    client.defaults.update(HTTP_ACCEPT_LANGUAGE=language_tag, HTTP_X_TIME_ZONE=time_zone)
    client.get("/me")
    return Reader(membership, client)


def render_example(kind_name, parameters, language):
    with activate_locale(ClientLocale(language, "Europe/London"), Tenant()) as formatter:
        return render_message(Notification(kind=kind_name, parameters=parameters), {}, formatter)


@pytest.fixture(autouse=True)
def time_before_event(time_machine):
    time_machine.move_to("2027-03-30T12:00:00Z")


@pytest.fixture
def attendees(event):
    readers = [create_reader("de-DE", "Europe/Berlin"), create_reader("fr-FR", "Indian/Reunion")]
    for reader in readers:
        RsvpFactory(event=event, membership=reader.membership)
    return readers


def test_cancellation_reaches_each_bell_in_its_language_and_zone(event, attendees):
    cancel_events([event.id])

    entries = [reader.client.get("/notifications").json()["results"][0] for reader in attendees]
    assert [(entry["title"], entry["body"]) for entry in entries] == EXPECTED_CANCELLATIONS


def test_cancellation_is_pushed_in_each_language_and_zone(event, attendees, relay, run_delivery):
    users = [reader.membership.user for reader in attendees]
    rows = [
        PushTokenFactory(user=user, device_session=user.device_sessions.get()) for user in users
    ]

    cancel_events([event.id])
    run_delivery()

    payloads = {
        push["tokens"][0]: push["data"]["body"]
        for push in relay.accepted_notifications
        if "title" in push
    }
    messages = [(payloads[row.token]["title"], payloads[row.token]["body"]) for row in rows]
    assert messages == EXPECTED_CANCELLATIONS


def test_cancellation_is_emailed_in_each_language_and_zone(
    event, attendees, run_delivery, mailoutbox
):
    cancel_events([event.id])
    run_delivery()

    emails = {email.to[0]: email for email in mailoutbox}
    for reader, expected in zip(attendees, EXPECTED_CANCELLATIONS, strict=True):
        email = emails[reader.membership.email]
        assert expected.title in email.body
        assert expected.body in email.body
        assert expected.body in email.alternatives[0].content


def test_email_keeps_language_and_zone_after_sign_out(send_email):
    membership = create_reader("de-DE", "Europe/Berlin").membership
    membership.user.device_sessions.all().delete()

    assert "Für Mi., 31. März, 19:00–20:00 ist ein Platz frei" in send_email(membership).body


def test_email_without_reported_language_has_the_tenants(tenant, membership, send_email):
    Tenant.objects.filter(id=tenant.id).update(language="es")

    assert send_email(membership).subject.startswith("Plaza confirmada: Regatta")


@pytest.mark.parametrize("route", ["reply", "unsubscribe"])
def test_linked_page_has_the_recipients_language(route, send_email, browser):
    [path] = list_link_paths(send_email(create_reader("de", "Europe/Berlin").membership), route)

    assert '<html lang="de"' in browser.get(path, headers={"Accept-Language": "fr"}).text


def test_linked_page_without_reported_language_has_the_browsers(membership, send_email, browser):
    [path] = list_link_paths(send_email(membership), "reply")

    assert '<html lang="fr"' in browser.get(path, headers={"Accept-Language": "fr"}).text


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
@pytest.mark.parametrize(("kind_name", "parameters", "english_message"), STORED_EXAMPLES)
def test_every_kind_renders_in_every_language(kind_name, parameters, english_message, language):
    message = render_example(kind_name, parameters, language)

    assert (message == english_message) == (kind_name in CONTENT_ONLY_KINDS)
    assert "%" not in "".join(message)


@pytest.mark.parametrize(("language", "expected_prefix"), [("fr", "Jeu. 5"), ("es", "Jue, 5")])
@pytest.mark.parametrize(
    ("kind_name", "parameters"),
    [
        ("event_published", EVENT),
        ("event_reply_due", EVENT),
        ("event_reminder", EVENT),
        ("meeting_reminder", MEETING),
        ("booking_created", BOOKING),
        ("booking_reminder", BOOKING),
    ],
)
def test_leading_date_is_capitalised(kind_name, parameters, language, expected_prefix):
    assert render_example(kind_name, parameters, language).body.startswith(expected_prefix)


def test_leading_duty_title_keeps_its_case():
    message = render_example("event_reminder", {**EVENT, "duty_title": "iPad"}, "fr")

    assert message.body.startswith("iPad · jeu. 5")
