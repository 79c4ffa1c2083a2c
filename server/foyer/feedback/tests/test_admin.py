import pytest

from foyer.console.tests.clients import create_console_client, read_csv_rows
from foyer.feedback.services import create_feedback
from foyer.feedback.tests.factories import AppMakerFeedbackFactory, FeedbackFactory
from foyer.tenants.tests.factories import TenantFactory, UserFactory
from foyer.uploads.tests.factories import UPLOAD_CONTENT, UploadFactory

ORGANISATION_PATH = "/admin/feedback/feedback/"
APP_MAKER_PATH = "/admin/feedback/appmakerfeedback/"


@pytest.fixture
def operator_client(db):
    return create_console_client(UserFactory(is_operator=True))


@pytest.fixture
def mixed_feedback(tenant):
    FeedbackFactory(message="Own")
    FeedbackFactory(message="Foreign", tenant_id=TenantFactory().id)
    AppMakerFeedbackFactory(message="App maker")


def create_feedback_with_screenshot(membership, channel):
    upload = UploadFactory(membership=membership, is_photo=True)
    return create_feedback(membership, channel, "<b>Cold</b>", screenshot_id=upload.id)


def list_exported_messages(client, path):
    headers, *rows = read_csv_rows(client.get(f"{path}export.csv"))
    return [row[headers.index("Message")] for row in rows]


def test_administrator_exports_only_own_feedback(console_client, mixed_feedback):
    assert list_exported_messages(console_client, ORGANISATION_PATH) == ["Own"]


def test_operator_exports_only_app_maker_feedback(operator_client, mixed_feedback):
    assert list_exported_messages(operator_client, APP_MAKER_PATH) == ["App maker"]


@pytest.mark.parametrize("suffix", ["", "{id}/change/"])
def test_message_is_escaped(console_client, membership, suffix):
    feedback = create_feedback_with_screenshot(membership, "organisation")

    response = console_client.get(ORGANISATION_PATH + suffix.format(id=feedback.id))

    assert "&lt;b&gt;Cold&lt;/b&gt;" in response.text


def test_administrator_downloads_own_screenshot(console_client, membership):
    feedback = create_feedback_with_screenshot(membership, "organisation")

    response = console_client.get(f"{ORGANISATION_PATH}{feedback.id}/screenshot")

    assert response.getvalue() == UPLOAD_CONTENT


def test_operator_downloads_app_maker_screenshot(operator_client, membership):
    feedback = create_feedback_with_screenshot(membership, "app_maker")

    response = operator_client.get(f"{APP_MAKER_PATH}{feedback.id}/screenshot")

    assert response.getvalue() == UPLOAD_CONTENT


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        (APP_MAKER_PATH, 403),
        (APP_MAKER_PATH + "export.csv", 403),
        (APP_MAKER_PATH + "{id}/change/", 403),
        (APP_MAKER_PATH + "{id}/screenshot", 403),
        (ORGANISATION_PATH + "{id}/change/", 404),
        (ORGANISATION_PATH + "{id}/screenshot", 404),
    ],
)
def test_administrator_cannot_read_app_maker_feedback(
    console_client, membership, path, expected_status
):
    feedback = create_feedback_with_screenshot(membership, "app_maker")

    assert console_client.get(path.format(id=feedback.id)).status_code == expected_status


@pytest.mark.parametrize("suffix", ["", "{id}/change/", "{id}/screenshot"])
def test_operator_cannot_read_organisation_feedback(operator_client, tenant, suffix):
    path = ORGANISATION_PATH + suffix.format(id=FeedbackFactory().id)

    assert operator_client.get(path).status_code == 403
