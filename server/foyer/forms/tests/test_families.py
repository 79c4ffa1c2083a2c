from types import SimpleNamespace

import pytest

from foyer.delivery.tests.entries import get_bell_entry
from foyer.forms.models import Submission
from foyer.forms.submissions import decide_submission
from foyer.forms.tests.factories import FormFactory, FormFieldFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, create_dependant
from foyer.uploads.tests.factories import UploadFactory, get_upload_url
from tests.clients import create_member_client


@pytest.fixture
def form(tenant):
    form = FormFactory(audience_group_ids=[GroupFactory().id], due_on="2040-07-01")
    FormFieldFactory(form=form, key="letter", kind="document", required=False)
    return form


@pytest.fixture
def family(membership, form):
    partner = MembershipFactory(is_guardian_only=True)
    values = {"group_ids": form.audience_group_ids}
    return SimpleNamespace(
        partner_client=create_member_client(partner),
        jonas=create_dependant(membership, partner, name="Jonas", **values),
        maja=create_dependant(membership, partner, name="Maja", **values),
    )


def post_submission(client, form, member, **values):
    body = {"answers": {}, "membershipId": member.id, **values}
    return client.post(f"/forms/{form.id}/submissions", body)


@pytest.fixture
def submission(membership, member_client, form, family):
    """The response to a submission with an attachment that `membership` sent for Maja."""
    answers = {"letter": get_upload_url(UploadFactory(membership=membership))}
    return post_submission(member_client, form, family.maja, answers=answers).json()


def test_sender_lists_submission_with_its_dependant(member_client, family, submission):
    [summary] = member_client.get("/submissions").json()["results"]

    assert summary["dependantId"] == str(family.maja.id)


def test_other_guardian_sees_that_form_was_sent(form, family, submission):
    items = family.partner_client.get(f"/forms/{form.id}").json()["family"]

    assert items == [
        {"membershipId": str(family.jonas.id), "name": "Jonas", "submittedAt": None},
        {
            "membershipId": str(family.maja.id),
            "name": "Maja",
            "submittedAt": submission["submittedAt"],
        },
    ]


def test_other_guardian_cannot_read_answers(family, submission):
    assert family.partner_client.get("/submissions").json()["results"] == []
    assert family.partner_client.get(f"/submissions/{submission['id']}").status_code == 404


def test_other_guardian_cannot_download_attachment(family, submission):
    assert family.partner_client.get(submission["attachmentUrls"][0]).status_code == 404


def test_submission_id_of_sibling_is_conflict(member_client, form, family, submission):
    response = post_submission(member_client, form, family.jonas, id=submission["id"])

    assert response.json()["code"] == "id_conflict"


def test_guardian_outside_audience_cannot_submit_own(membership, member_client, form, family):
    assert post_submission(member_client, form, membership).status_code == 404


def test_due_item_names_dependants_who_still_owe_form(family, submission):
    [item] = family.partner_client.get("/agenda").json()["dueItems"]

    assert item["family"] == [{"membershipId": str(family.jonas.id), "name": "Jonas"}]


def test_form_is_not_due_once_sent_for_every_dependant(member_client, form, family, submission):
    post_submission(family.partner_client, form, family.jonas)

    assert member_client.get("/agenda").json()["dueItems"] == []


@pytest.fixture
def returned_submission(administrator, submission):
    Submission.objects.update(decision="pending")
    changes = {"decision": "sent_back", "decision_note": "Please sign it."}
    decide_submission(administrator, submission["id"], changes)
    return submission


def test_sender_corrects_submission_of_dependant(member_client, form, family, returned_submission):
    values = {"id": returned_submission["id"], "revision": 2}

    response = post_submission(member_client, form, family.maja, **values)

    assert response.json()["decision"] == "pending"


def test_decision_notifies_only_sender(membership, returned_submission):
    assert get_bell_entry().membership == membership


def test_decision_names_dependant(returned_submission):
    entry = get_bell_entry()

    assert "Maja" in entry.title + entry.body
