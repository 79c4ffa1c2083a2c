from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.delivery.jobs import send_outgoing_mail
from foyer.forms.tests.factories import SubmissionFactory
from foyer.members.families import set_guardians
from foyer.members.services import remove_membership
from foyer.privacy.jobs import complete_due_deletions
from foyer.privacy.services import erase_membership
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory, create_dependant

LIST_URL = "/admin/privacy/formerdependant/"


@pytest.fixture
def guardian(tenant):
    return MembershipFactory()


@pytest.fixture
def dependant(guardian):
    return create_dependant(guardian, name="Maja Berg")


@pytest.fixture
def former_dependant(dependant):
    remove_membership(dependant)
    return dependant


@pytest.fixture
def exists_after(time_machine, dependant):
    def run_job(day_count):
        time_machine.move_to(timezone.now() + timedelta(days=day_count))
        complete_due_deletions()
        return Membership.objects.filter(id=dependant.id).exists()

    return run_job


def run_action(client, action, dependant):
    fields = {"action": action, "_selected_action": dependant.id, "is_confirmed": "yes"}
    return client.post(LIST_URL, fields)


def test_list_has_only_removed_members_without_sign_in(console_client, guardian, former_dependant):
    create_dependant(guardian, name="Jonas Berg")
    remove_membership(guardian)

    rows = console_client.get(LIST_URL).context["cl"].result_list

    assert [row.name for row in rows] == ["Maja Berg"]


def test_data_is_deleted_after_last_guardian_was_erased(
    console_client, guardian, former_dependant, exists_after
):
    erase_membership(guardian)

    run_action(console_client, "delete_data", former_dependant)

    assert not exists_after(day_count=7)


def test_data_is_deleted_after_last_guardian_was_unlinked(console_client, dependant, exists_after):
    set_guardians(dependant.id, [])
    remove_membership(dependant)

    run_action(console_client, "delete_data", dependant)

    assert not exists_after(day_count=7)


def test_data_stays_during_grace_period(console_client, former_dependant, exists_after):
    run_action(console_client, "delete_data", former_dependant)

    assert exists_after(day_count=6)


def test_cancelled_deletion_keeps_data(console_client, former_dependant, exists_after):
    run_action(console_client, "delete_data", former_dependant)

    run_action(console_client, "keep_data", former_dependant)

    assert exists_after(day_count=7)


def test_current_dependant_cannot_be_selected(console_client, dependant, exists_after):
    run_action(console_client, "delete_data", dependant)

    assert exists_after(day_count=7)


def test_confirmation_counts_submissions(console_client, guardian, former_dependant):
    SubmissionFactory.create_batch(2, membership=former_dependant, guardian=guardian)
    fields = {"action": "delete_data", "_selected_action": former_dependant.id}

    [effect_line] = console_client.post(LIST_URL, fields).context["effect_lines"]

    assert effect_line.startswith("Submissions that are deleted: 2")


def test_last_guardian_gets_one_message(console_client, guardian, former_dependant, mailoutbox):
    for _ in range(2):
        run_action(console_client, "delete_data", former_dependant)

    send_outgoing_mail()

    subject = "The data of Maja Berg will be deleted"
    assert [message.to for message in mailoutbox if message.subject == subject] == [
        [guardian.email]
    ]
