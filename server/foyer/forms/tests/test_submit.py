from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from foyer.forms import services, submissions
from foyer.forms.models import KIND_BY_FORMAT, Form, Submission
from foyer.forms.tests.factories import FormFactory, FormFieldFactory, SubmissionFactory
from foyer.tenants.tests.factories import GroupFactory
from foyer.uploads.models import Upload
from foyer.uploads.tests.factories import UploadFactory, get_upload_url
from tests.clients import create_member_client
from tests.concurrency import map_concurrently


def create_form(kind="text", **values):
    """Return a form with one required field, whose key is `answer`."""
    values = {"required": True, "options": ["Yes", "No"], **values}
    return FormFieldFactory(key="answer", kind=kind, **values).form


def submit_answer(client, form, value, **body):
    return client.post(f"/forms/{form.id}/submissions", {"answers": {"answer": value}, **body})


def get_field_error_summary(response):
    return response.json()["code"], list(response.json()["fieldErrors"])


@pytest.mark.parametrize(
    ("kind", "value"),
    [
        ("text", "Héron\n<b>"),
        ("number", 0),
        ("number", -37.5),
        ("date", "2027-01-10"),
        ("choice", "No"),
    ],
)
def test_valid_answer_is_returned_unchanged(member_client, kind, value):
    submission_id = submit_answer(member_client, create_form(kind), value).json()["id"]

    assert member_client.get(f"/submissions/{submission_id}").json()["answers"] == {"answer": value}


@pytest.mark.parametrize(
    ("kind", "value"),
    [
        ("text", " \u00a0\n"),
        ("text", None),
        pytest.param("text", "a" * 5001, id="long_text"),
        ("text", "a\x00"),
        ("text", ["a"]),
        ("number", "3,7,5"),
        ("number", True),
        pytest.param("number", 10**400, id="huge_number"),
        ("date", "2027-02-30"),
        ("date", "2027-01-10T23:00:00Z"),
        ("date", 20270110),
        ("choice", "Maybe"),
        ("choice", {"Yes": 1}),
        ("photo", None),
        ("document", "receipt.pdf"),
    ],
)
def test_invalid_answer_is_flagged(member_client, kind, value):
    response = submit_answer(member_client, create_form(kind), value)

    assert get_field_error_summary(response) == ("validation_failed", ["answer"])


def test_every_invalid_field_is_flagged(member_client):
    form = create_form("number")
    FormFieldFactory(form=form, key="photo", kind="photo", required=True)

    response = submit_answer(member_client, form, "many")

    assert list(response.json()["fieldErrors"]) == ["answer", "photo"]


def test_refused_request_stores_no_submission(member_client):
    submit_answer(member_client, create_form(), "")

    assert not Submission.objects.exists()


def test_blank_optional_answer_is_omitted(member_client):
    response = submit_answer(member_client, create_form("number", required=False), " ")

    assert response.json()["answers"] == {}


def test_unknown_key_is_refused(member_client):
    response = submit_answer(member_client, FormFactory(), "Heron")

    assert get_field_error_summary(response) == ("validation_failed", ["answers"])


def test_form_for_other_audience_takes_no_submission(member_client):
    form = create_form(form__audience_group_ids=[GroupFactory().id])

    assert submit_answer(member_client, form, "Heron").status_code == 404


def test_answers_are_not_readable_in_table(member_client):
    submit_answer(member_client, create_form(), "Heron")

    with connection.cursor() as cursor:
        cursor.execute("SELECT forms_submission::text FROM forms_submission")
        [(row_text,)] = cursor.fetchall()

    assert "Heron" not in row_text
    assert b"Heron".hex() not in row_text


def test_two_retries_create_one_submission(membership, member_client):
    form, client_id = create_form("document"), uuid4()
    url = get_upload_url(UploadFactory(membership=membership))

    responses = [submit_answer(member_client, form, url, id=client_id) for _ in range(3)]

    assert [response.status_code for response in responses] == [201] * 3
    assert Submission.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_submission(membership):
    form, client_id = create_form("document"), uuid4()
    url = get_upload_url(UploadFactory(membership=membership))
    clients = [create_member_client(membership) for _ in range(4)]

    responses = map_concurrently(
        lambda client: submit_answer(client, form, url, id=client_id), clients
    )

    assert [response.json()["attachmentUrls"] for response in responses] == [[url]] * 4
    assert Submission.objects.count() == 1


def test_retry_succeeds_after_form_is_deleted(member_client):
    form, client_id = create_form(), uuid4()
    submit_answer(member_client, form, "Heron", id=client_id)
    services.delete_form(Submission.objects.get().form_id)

    response = submit_answer(member_client, form, "Heron", id=client_id)

    assert response.json()["answers"] == {"answer": "Heron"}


def test_other_members_submission_id_is_409(member_client):
    response = submit_answer(member_client, create_form(), "Heron", id=SubmissionFactory().id)

    assert response.json()["code"] == "id_conflict"


@pytest.fixture
def submit_to_earlier_version(member_client):
    form = create_form(options=[])
    version = member_client.get(f"/forms/{form.id}").json()["version"]
    return lambda value="Heron": submit_answer(member_client, form, value, formVersion=version)


def test_earlier_version_is_accepted_after_optional_question_is_added(submit_to_earlier_version):
    FormFieldFactory(form=Form.objects.get())

    assert submit_to_earlier_version().status_code == 201


def test_earlier_version_is_refused_after_required_question_is_added(submit_to_earlier_version):
    FormFieldFactory(form=Form.objects.get(), required=True)

    assert submit_to_earlier_version().json()["code"] == "form_changed"


def test_earlier_version_is_refused_after_answered_question_is_removed(submit_to_earlier_version):
    Form.objects.get().fields.update(key="other", required=False)

    assert submit_to_earlier_version().json()["code"] == "form_changed"


def test_text_field_refuses_upload(membership, member_client):
    url = get_upload_url(UploadFactory(membership=membership))

    assert submit_answer(member_client, create_form(), url).status_code == 400


@pytest.mark.parametrize(
    ("field_format", "value", "expected_answer"),
    [
        pytest.param("long_text", "a" * 20_000, "a" * 20_000, id="long_text"),
        ("amount", "42.5", "42.50"),
        ("amount", 0.1, "0.10"),
        ("amount", 0, "0.00"),
        ("amount", "999999999999.99", "999999999999.99"),
        ("checkbox", True, True),
        ("multiple", ["No", "Yes", "No"], ["Yes", "No"]),
    ],
)
def test_format_normalizes_answer(member_client, field_format, value, expected_answer):
    form = create_form(KIND_BY_FORMAT[field_format], format=field_format)

    assert submit_answer(member_client, form, value).json()["answers"]["answer"] == expected_answer


@pytest.mark.parametrize(
    ("field_format", "value"),
    [
        pytest.param("long_text", "a" * 20_001, id="long_text"),
        ("amount", "1.005"),
        ("amount", "NaN"),
        ("amount", "1e12"),
        ("amount", True),
        ("checkbox", False),
        ("checkbox", "false"),
        ("multiple", []),
        ("multiple", "Yes"),
        ("multiple", ["Yes", "Maybe"]),
        ("multiple", [["Yes"]]),
    ],
)
def test_format_flags_invalid_answer(member_client, field_format, value):
    form = create_form(KIND_BY_FORMAT[field_format], format=field_format)

    response = submit_answer(member_client, form, value)

    assert get_field_error_summary(response) == ("validation_failed", ["answer"])


def test_submission_past_daily_limit_is_refused(member_client, membership, monkeypatch):
    monkeypatch.setattr(submissions, "MAX_DAILY_SUBMISSION_COUNT", 1)
    SubmissionFactory(membership=membership)

    response = submit_answer(member_client, create_form(), "Heron")

    assert response.json()["code"] == "submission_limit_reached"


def test_submission_keeps_original_labels(member_client):
    form = create_form(label="Which boat?")
    submission_id = submit_answer(member_client, form, "Heron").json()["id"]
    form.fields.update(label="Which blade?")

    [question] = member_client.get(f"/submissions/{submission_id}").json()["questions"]

    assert question["label"] == "Which boat?"


def test_other_members_upload_cannot_be_attached(member_client):
    url = get_upload_url(UploadFactory())

    response = submit_answer(member_client, create_form("document"), url)

    assert get_field_error_summary(response) == ("upload_expired", ["answer"])


def test_only_expired_upload_is_named(membership, member_client):
    form = create_form("document")
    FormFieldFactory(form=form, key="expired", kind="document")
    created_at = timezone.now() - timedelta(days=8)
    answers = {
        "answer": get_upload_url(UploadFactory(membership=membership)),
        "expired": get_upload_url(UploadFactory(membership=membership, created_at=created_at)),
    }

    response = member_client.post(f"/forms/{form.id}/submissions", {"answers": answers})

    assert get_field_error_summary(response) == ("upload_expired", ["expired"])


def test_photo_field_refuses_document(membership, member_client):
    url = get_upload_url(UploadFactory(membership=membership))

    response = submit_answer(member_client, create_form("photo"), url)

    assert get_field_error_summary(response) == ("validation_failed", ["answer"])


def test_refused_upload_stays_unattached(membership, member_client):
    url = get_upload_url(UploadFactory(membership=membership))

    submit_answer(member_client, create_form("photo"), url)

    assert Upload.objects.get().parent_id is None
