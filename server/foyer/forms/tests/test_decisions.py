from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError
from django.http import Http404

from foyer.core.errors import ConflictError
from foyer.delivery.jobs import send_outgoing_mail
from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.forms.models import Form, Submission, SubmissionVersion
from foyer.forms.submissions import decide_submission, delete_submission
from foyer.forms.tests.factories import FormFieldFactory, SubmissionFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from foyer.uploads.models import Upload
from foyer.uploads.tests.factories import UploadFactory, get_upload_url
from tests.clients import create_member_client
from tests.concurrency import map_concurrently

SUBMISSION_ID = uuid4()
SENT_BACK = {"decision": "sent_back", "decision_note": "Add the receipt."}


@pytest.fixture
def form(tenant):
    form = FormFieldFactory(key="purpose", form__title="Claim", form__requires_decision=True).form
    FormFieldFactory(form=form, key="receipt", kind="document")
    return form


@pytest.fixture
def send_claim(membership, form):
    def send_revision(revision=1, purpose="Fuel", **answers):
        body = {
            "id": SUBMISSION_ID,
            "revision": revision,
            "answers": {"purpose": purpose, **answers},
        }
        return create_member_client(membership).post(f"/forms/{form.id}/submissions", body).json()

    return send_revision


@pytest.fixture
def returned_claim(send_claim, administrator):
    send_claim()
    decide_submission(administrator, SUBMISSION_ID, SENT_BACK)


def get_claim(client):
    return client.get(f"/submissions/{SUBMISSION_ID}").json()


def test_submission_waits_for_decision(send_claim):
    assert send_claim()["decision"] == "pending"


def test_only_chosen_administrator_gets_mail(send_claim, administrator, mailoutbox):
    reviewer = MembershipFactory(role="admin")
    Form.objects.update(reviewer_ids=[reviewer.id])
    send_claim()

    send_outgoing_mail()

    assert [message.to for message in mailoutbox] == [[reviewer.email]]


def test_every_administrator_gets_mail_after_reviewer_is_demoted(
    send_claim, administrator, mailoutbox
):
    Form.objects.update(reviewer_ids=[MembershipFactory().id])
    send_claim()

    send_outgoing_mail()

    assert [message.to for message in mailoutbox] == [[administrator.email]]


def test_mail_holds_no_answer(send_claim, administrator, mailoutbox):
    send_claim()

    send_outgoing_mail()

    assert "Fuel" not in mailoutbox[0].subject + mailoutbox[0].body


def test_decision_notifies_member_urgently(returned_claim, membership):
    entry = get_bell_entry(membership=membership, notification__has_email_fallback=True)

    assert entry.title == "Sent back: Claim"


def test_repeated_decision_notifies_once(returned_claim, administrator):
    decide_submission(administrator, SUBMISSION_ID, SENT_BACK)

    assert len(list_bell_entries()) == 1


def test_member_reads_note_and_its_author(returned_claim, member_client, administrator):
    claim = get_claim(member_client)

    assert (claim["decisionNote"], claim["decidedByName"]) == (
        "Add the receipt.",
        administrator.name,
    )


def test_sending_back_requires_note(send_claim, administrator):
    send_claim()

    with pytest.raises(ValidationError, match="decision_note"):
        decide_submission(administrator, SUBMISSION_ID, {"decision": "sent_back"})


def test_submission_that_asks_for_no_decision_takes_none(administrator):
    with pytest.raises(Http404):
        decide_submission(administrator, SubmissionFactory().id, {"decision": "approved"})


def test_decision_on_replaced_answers_is_refused(send_claim, administrator):
    send_claim()
    send_claim(2, "Oil")

    with pytest.raises(ConflictError, match="submission_changed"):
        decide_submission(administrator, SUBMISSION_ID, {"decision": "approved"}, 1)


def test_correction_waits_for_new_decision(returned_claim, send_claim):
    claim = send_claim(2, "Oil")

    assert (claim["decision"], claim["decisionNote"]) == ("pending", "")


def test_unchanged_answers_can_be_sent_again(returned_claim, send_claim):
    assert send_claim(2)["decision"] == "pending"


def test_retry_of_first_request_keeps_decision(returned_claim, send_claim):
    assert send_claim(1)["decision"] == "sent_back"


def test_earlier_version_keeps_its_answers_and_note(returned_claim, send_claim):
    [version] = send_claim(2, "Oil")["earlierVersions"]

    assert (version["answers"], version["decisionNote"]) == (
        {"purpose": "Fuel"},
        "Add the receipt.",
    )


def test_correction_keeps_attachment(send_claim, membership):
    url = get_upload_url(UploadFactory(membership=membership))
    send_claim(receipt=url)

    assert send_claim(2, "Oil", receipt=url)["attachmentUrls"] == [url]


def test_closed_form_takes_correction(returned_claim, send_claim):
    Form.objects.update(is_open=False)

    assert send_claim(2, "Oil")["answers"] == {"purpose": "Oil"}


def test_closed_form_takes_no_unrequested_change(send_claim):
    send_claim()
    Form.objects.update(is_open=False)

    assert send_claim(2, "Oil")["code"] == "already_submitted"


def test_form_outside_audience_is_not_offered_for_correction(returned_claim, member_client):
    Form.objects.update(audience_group_ids=[GroupFactory().id])

    assert get_claim(member_client)["correctionForm"] is None


def test_edit_after_lost_response_leaves_one_submission(send_claim):
    send_claim()

    send_claim(2, "Oil")

    assert Submission.objects.get().answers == {"purpose": "Oil"}


def test_delayed_earlier_revision_undoes_nothing(send_claim):
    send_claim(2, "Oil")

    send_claim(1)

    assert Submission.objects.get().answers == {"purpose": "Oil"}


def test_response_to_second_device_reports_the_earlier_correction(returned_claim, send_claim):
    send_claim(2, "Oil")

    assert send_claim(2, "Diesel")["code"] == "already_submitted"


@pytest.mark.parametrize("decision", ["approved", "declined"])
def test_decided_answers_cannot_be_replaced(send_claim, administrator, decision):
    send_claim()
    decide_submission(administrator, SUBMISSION_ID, {"decision": decision})

    assert send_claim(2, "Oil")["code"] == "already_submitted"


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_of_correction_add_one_version(returned_claim, send_claim):
    map_concurrently(lambda revision: send_claim(revision, "Oil"), [2] * 4)

    assert SubmissionVersion.objects.count() == 1


def test_deletion_removes_attachments_of_every_version(send_claim, membership):
    for revision in (1, 2):
        send_claim(revision, receipt=get_upload_url(UploadFactory(membership=membership)))

    delete_submission(SUBMISSION_ID)

    assert not Upload.objects.exists()


def test_deletion_of_waiting_submission_notifies_member(send_claim):
    send_claim()

    delete_submission(SUBMISSION_ID)

    assert get_bell_entry().title == "Deleted: Claim"
