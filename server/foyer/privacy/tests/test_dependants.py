import json
from io import BytesIO
from zipfile import ZipFile

import pytest
from django.utils import timezone

from foyer.accounts.models import User
from foyer.delivery.jobs import send_outgoing_mail
from foyer.forms.tests.factories import SubmissionFactory
from foyer.members.services import remove_membership, update_membership
from foyer.privacy.jobs import complete_due_deletions
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory, UserFactory, create_dependant
from foyer.uploads.models import Upload
from foyer.uploads.tests.factories import UploadFactory
from tests.clients import create_member_client


@pytest.fixture
def partner(tenant):
    return MembershipFactory(name="Erik Berg")


@pytest.fixture
def dependant(membership, partner):
    return create_dependant(membership, partner, name="Maja Berg")


def create_submission(guardian, dependant, answer):
    submission = SubmissionFactory(
        membership=dependant, guardian=guardian, answers={"boat": answer}
    )
    return UploadFactory(membership=guardian, parent_id=submission.id)


def download_archive(client, path):
    return ZipFile(BytesIO(b"".join(client.get(path).streaming_content)))


def expire_grace_period():
    Membership.objects.exclude(deletion_due_at=None).update(deletion_due_at=timezone.now())


def test_export_has_answers_and_attachments_that_guardian_sent(
    membership, member_client, dependant
):
    upload = create_submission(membership, dependant, "Heron")

    archive = download_archive(member_client, f"/dependants/{dependant.id}/export")

    data = json.loads(archive.read("data.json"))
    assert [row["answers"] for row in data["form_submissions"]] == [{"boat": "Heron"}]
    assert f"uploads/{upload.id}/receipt.pdf" in archive.namelist()


def test_export_has_nothing_of_other_guardian(member_client, partner, dependant):
    create_submission(partner, dependant, "Kingfisher")

    archive = download_archive(member_client, f"/dependants/{dependant.id}/export")

    content = archive.read("data.json").decode()
    assert archive.namelist() == ["data.json"]
    assert [text for text in ("Kingfisher", partner.name, partner.email) if text in content] == []


def test_export_omits_tasks(member_client, dependant):
    TaskFactory(membership=dependant, title="Learn the knots")

    archive = download_archive(member_client, f"/dependants/{dependant.id}/export")

    assert b"Learn the knots" not in archive.read("data.json")


def test_own_export_has_answers_sent_for_dependant(membership, member_client, dependant):
    create_submission(membership, dependant, "Kingfisher")

    assert b"Kingfisher" in download_archive(member_client, "/me/export").read("data.json")


@pytest.mark.parametrize(("method", "segment"), [("get", "export"), ("put", "deletion")])
def test_dependant_with_sign_in_returns_404(membership, member_client, method, segment):
    dependant = create_dependant(membership, user=UserFactory())

    response = getattr(member_client, method)(f"/dependants/{dependant.id}/{segment}")

    assert response.status_code == 404


def test_repeated_request_emails_each_guardian_once(
    membership, member_client, partner, dependant, mailoutbox
):
    member_client.put(f"/dependants/{dependant.id}/deletion")
    member_client.put(f"/dependants/{dependant.id}/deletion")
    send_outgoing_mail()

    assert sorted(message.to[0] for message in mailoutbox) == sorted(
        [membership.email, partner.email]
    )


def test_dependant_stays_during_grace_period(member_client, dependant):
    member_client.put(f"/dependants/{dependant.id}/deletion")

    complete_due_deletions()

    assert Membership.objects.contains(dependant)


def test_due_deletion_erases_dependant_and_attachments(
    membership, member_client, partner, dependant
):
    create_submission(partner, dependant, "Heron")
    member_client.put(f"/dependants/{dependant.id}/deletion")
    expire_grace_period()

    complete_due_deletions()

    assert set(Membership.objects.all()) == {membership, partner}
    assert not Upload.objects.exists()


def test_other_guardian_can_cancel_deletion(member_client, partner, dependant):
    member_client.put(f"/dependants/{dependant.id}/deletion")

    create_member_client(partner).delete(f"/dependants/{dependant.id}/deletion")
    expire_grace_period()
    complete_due_deletions()

    assert Membership.objects.contains(dependant)


def test_due_deletion_erases_invited_address(member_client, dependant):
    update_membership(dependant.id, {"email": "maja@example.org"})
    member_client.put(f"/dependants/{dependant.id}/deletion")
    expire_grace_period()

    complete_due_deletions()

    assert not User.objects.filter(email="maja@example.org").exists()


def test_request_for_removed_dependant_emails_last_guardians(
    membership, member_client, partner, dependant, mailoutbox
):
    remove_membership(dependant)

    member_client.put(f"/dependants/{dependant.id}/deletion")
    send_outgoing_mail()

    addresses = {message.to[0] for message in mailoutbox if "will be deleted" in message.subject}
    assert addresses == {membership.email, partner.email}
