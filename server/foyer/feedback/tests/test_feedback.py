from unittest.mock import patch
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone
from kombu.exceptions import OperationalError

from foyer.delivery import jobs
from foyer.feedback import queries, services
from foyer.feedback.models import Feedback
from foyer.feedback.tests.factories import AppMakerFeedbackFactory, FeedbackFactory
from foyer.mail.models import OutgoingMail
from foyer.storage.services import read_file
from foyer.tenants.encryption import decrypt_bytes, get_platform_cipher, get_tenant_cipher
from foyer.tenants.models import Membership
from foyer.tenants.scope import TenantScopeError, activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from foyer.uploads.models import Upload
from foyer.uploads.tests.factories import UPLOAD_CONTENT, UploadFactory, get_upload_url
from tests.clients import create_member_client

MESSAGE = "The showers are cold."


@pytest.fixture
def send_feedback(member_client, administrator, django_capture_on_commit_callbacks):
    def post_feedback(channel="organisation", message=MESSAGE, **body):
        with django_capture_on_commit_callbacks(execute=True):
            return member_client.post("/feedback", {"channel": channel, "message": message, **body})

    return post_feedback


@pytest.fixture
def screenshot_url(membership):
    return get_upload_url(UploadFactory(membership=membership, is_photo=True))


def test_app_maker_feedback_has_version_and_no_tenant(send_feedback):
    send_feedback("app_maker", appVersion="1.2.0")

    stored_values = Feedback.objects.values_list("channel", "tenant", "app_version").get()
    assert stored_values == ("app_maker", None, "1.2.0")


@pytest.mark.parametrize(
    ("channel", "get_cipher"),
    [("organisation", get_tenant_cipher), ("app_maker", get_platform_cipher)],
)
def test_channel_selects_encryption_key(send_feedback, screenshot_url, channel, get_cipher):
    send_feedback(channel, screenshotUrl=screenshot_url)

    feedback = Feedback.objects.get()
    assert decrypt_bytes(get_cipher(), feedback.encrypted_message) == MESSAGE.encode()
    assert read_file(get_cipher(), feedback.screenshot_key) == UPLOAD_CONTENT


def test_app_maker_screenshot_leaves_no_tenant_copy(send_feedback, screenshot_url):
    storage_key = Upload.objects.get().storage_key

    send_feedback("app_maker", screenshotUrl=screenshot_url)

    assert not Upload.objects.exists()
    assert not default_storage.exists(storage_key)


def test_app_maker_screenshot_is_readable_only_by_sender(
    send_feedback, screenshot_url, member_client, administrator
):
    url = send_feedback("app_maker", screenshotUrl=screenshot_url).json()["screenshotUrl"]

    assert member_client.get(url).getvalue() == UPLOAD_CONTENT
    assert create_member_client(administrator).get(url).status_code == 404


def test_app_maker_feedback_sends_no_email(send_feedback, mailoutbox):
    send_feedback("app_maker")

    assert mailoutbox == []


def test_email_goes_only_to_own_active_administrators(send_feedback, administrator, mailoutbox):
    MembershipFactory(role=Membership.Role.ADMIN, status=Membership.Status.REMOVED)
    with activate_tenant(TenantFactory().id):
        MembershipFactory(role=Membership.Role.ADMIN)

    send_feedback()

    assert [email.to for email in mailoutbox] == [[administrator.user.email]]


def test_email_holds_message_and_screenshot(send_feedback, screenshot_url, mailoutbox):
    send_feedback(screenshotUrl=screenshot_url)

    [email] = mailoutbox
    assert MESSAGE in email.body
    assert email.attachments == [("screenshot.jpg", UPLOAD_CONTENT, "image/jpeg")]


def test_line_break_in_name_stays_out_of_subject(send_feedback, membership, mailoutbox):
    membership.name = "Alex\nMorgan"
    membership.save()

    send_feedback()

    assert mailoutbox[0].subject.endswith("feedback from Alex Morgan")


@pytest.mark.parametrize(
    ("target", "error"),
    [
        ("foyer.delivery.jobs.send_outgoing_mail.apply_async", OperationalError),
        ("django.core.mail.backends.locmem.EmailBackend.open", ConnectionRefusedError),
    ],
)
def test_scan_sends_email_once_after_outage(send_feedback, mailoutbox, target, error):
    with patch(target, side_effect=error):
        assert send_feedback().status_code == 201
    assert mailoutbox == []
    OutgoingMail.objects.update(due_at=timezone.now())

    with activate_tenant(None):
        jobs.send_outgoing_mail()
        jobs.send_outgoing_mail()

    assert len(mailoutbox) == 1


def test_retry_returns_201(send_feedback, screenshot_url, mailoutbox):
    body = {"id": uuid4(), "screenshotUrl": screenshot_url}

    send_feedback(**body)
    response = send_feedback(**body)

    assert response.status_code == 201


def test_retry_creates_one_record(send_feedback, screenshot_url, mailoutbox):
    body = {"id": uuid4(), "screenshotUrl": screenshot_url}

    send_feedback(**body)
    send_feedback(**body)

    assert Feedback.objects.count() == 1


def test_retry_sends_one_email(send_feedback, screenshot_url, mailoutbox):
    body = {"id": uuid4(), "screenshotUrl": screenshot_url}

    send_feedback(**body)
    send_feedback(**body)

    assert len(mailoutbox) == 1


def test_blank_message_is_flagged(send_feedback):
    assert list(send_feedback(message="  ").json()["fieldErrors"]) == ["message"]


def test_other_members_upload_is_refused(send_feedback):
    response = send_feedback(screenshotUrl=get_upload_url(UploadFactory(is_photo=True)))

    assert response.status_code == 409


def test_refused_screenshot_stores_no_feedback(send_feedback):
    send_feedback(screenshotUrl=get_upload_url(UploadFactory(is_photo=True)))

    assert not Feedback.objects.exists()


def test_document_is_refused_as_screenshot(send_feedback, membership):
    response = send_feedback(screenshotUrl=get_upload_url(UploadFactory(membership=membership)))

    assert list(response.json()["fieldErrors"]) == ["screenshotUrl"]


def test_organisation_query_returns_only_active_tenants_feedback(tenant):
    expected_feedback = FeedbackFactory()
    AppMakerFeedbackFactory()
    FeedbackFactory(tenant_id=TenantFactory().id)

    assert list(queries.list_organisation_feedback()) == [expected_feedback]


@pytest.mark.django_db
def test_organisation_query_without_scope_raises():
    with pytest.raises(TenantScopeError):
        queries.list_organisation_feedback().count()


def test_user_query_decrypts_both_channels_without_scope(membership):
    FeedbackFactory(user=membership.user, message="First")
    AppMakerFeedbackFactory(user=membership.user, message="Second")

    with activate_tenant(None):
        messages = [feedback.message for feedback in queries.list_user_feedback(membership.user)]

    assert messages == ["First", "Second"]


def test_delete_user_feedback_keeps_other_channel_and_other_users(membership):
    FeedbackFactory(user=membership.user)
    expected_feedback = {
        FeedbackFactory(),
        AppMakerFeedbackFactory(user=membership.user),
    }

    services.delete_user_feedback(membership.user, membership.tenant_id)

    assert set(Feedback.objects.all()) == expected_feedback


def test_delete_user_feedback_removes_screenshot(
    send_feedback, screenshot_url, membership, django_capture_on_commit_callbacks
):
    send_feedback("app_maker", screenshotUrl=screenshot_url)
    storage_key = Feedback.objects.get().screenshot_key

    with django_capture_on_commit_callbacks(execute=True):
        services.delete_user_feedback(membership.user, None)

    assert not default_storage.exists(storage_key)
