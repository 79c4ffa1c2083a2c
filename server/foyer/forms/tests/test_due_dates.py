from datetime import date

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.forms.services import create_form, update_form
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

DUE_ON = date(2040, 7, 1)


def test_new_form_is_announced_with_due_date(membership):
    values = {"title": "Consent", "due_on": DUE_ON, "fields": [{"label": "Name"}]}

    create_form(values, should_notify=True)

    assert get_bell_entry(membership=membership).body == "Due Sunday 1 July"


def test_new_due_date_notifies_only_pending_members(membership):
    form = SubmissionFactory().form

    update_form(form.id, {"due_on": DUE_ON})

    assert NotificationRecord.objects.get().membership == membership


def test_wider_audience_notifies_only_added_members(membership):
    group_ids = [GroupFactory().id]
    MembershipFactory(group_ids=group_ids)
    form = FormFactory(due_on=DUE_ON, audience_group_ids=group_ids)

    update_form(form.id, {"audience_group_ids": []})

    assert NotificationRecord.objects.get().membership == membership


def test_correction_sends_no_notification(membership):
    update_form(FormFactory(due_on=DUE_ON).id, {"title": "Corrected"})

    assert list_bell_entries() == []


def test_due_date_of_closed_form_sends_no_notification(membership):
    update_form(FormFactory(is_open=False).id, {"due_on": DUE_ON})

    assert list_bell_entries() == []
