from collections.abc import Sequence
from copy import copy
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction

from foyer.core.writes import (
    Values,
    attribute_errors_to,
    delete_row,
    lock_row,
    replace_child_rows,
    save_values,
)
from foyer.forms import notifications
from foyer.forms.models import MAX_FIELD_COUNT, Form, FormField
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.modules import TargetType


def renumber_positions(rows: Sequence[Values]) -> list[Values]:
    """Return `rows` with positions from 0. Those without a `position` follow the others."""
    copies = [dict(row) for row in rows]
    positioned_rows = [row for row in copies if row.get("position") is not None]
    appended_rows = [row for row in copies if row.get("position") is None]
    with attribute_errors_to("fields"):
        for row in positioned_rows:
            row["position"] = FormField._meta.get_field("position").clean(row["position"], None)
    positioned_rows.sort(key=lambda row: row["position"])
    for position, row in enumerate(positioned_rows + appended_rows):
        row["position"] = position
    return list(copies)


def replace_form_fields(form: Form, rows: Sequence[Values]) -> None:
    if not 1 <= len(rows) <= MAX_FIELD_COUNT:
        raise ValidationError({"fields": f"A form has from 1 to {MAX_FIELD_COUNT} questions."})
    replace_child_rows(form, "fields", renumber_positions(rows))


def announce_form(form: Form, should_notify: bool) -> None:
    if should_notify and form.is_due:
        notifications.notify_form_due(form, form.list_pending_memberships())
    elif should_notify and form.is_open:
        notifications.notify_form_published(form)
    publish_update(TargetType.FORM, form.id)


def notify_due_change(form: Form, previous: Form) -> None:
    """Notify the members for whom `form` has become due, or is due on another day."""
    members = form.list_pending_memberships()
    if previous.is_due and previous.due_on == form.due_on:
        members = members.exclude(id__in=previous.list_audience_memberships())
    notifications.notify_form_due(form, members)


@transaction.atomic
def create_form(values: Values, *, should_notify: bool = False) -> Form:
    """`values["fields"]` lists the values of each FormField."""
    form_values = dict(values)
    fields = form_values.pop("fields", [])
    form = save_values(Form(), form_values)
    replace_form_fields(form, fields)
    announce_form(form, should_notify)
    return form


@transaction.atomic
def update_form(form_id: UUID, changes: Values, *, should_notify: bool = False) -> None:
    """`changes["fields"]`, if present, lists every FormField that the form keeps or gains."""
    form_changes = dict(changes)
    fields = form_changes.pop("fields", None)
    form = lock_row(Form.objects.all(), form_id)
    previous = copy(form)
    save_values(form, form_changes)
    if fields is not None:
        replace_form_fields(form, fields)
    if form.is_due and not should_notify:
        notify_due_change(form, previous)
    announce_form(form, should_notify)
    publish_withdrawal(form_id)


@transaction.atomic
def delete_form(form_id: UUID) -> None:
    """Delete the form and its fields. Its submissions stay."""
    delete_row(lock_row(Form.objects.all(), form_id))
    publish_update(TargetType.FORM, form_id)
    publish_withdrawal(form_id)
