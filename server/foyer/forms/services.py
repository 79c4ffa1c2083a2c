from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import (
    Values,
    attribute_errors_to,
    delete_row,
    lock_row,
    replace_child_rows,
    save_values,
)
from foyer.forms import notifications, queries
from foyer.forms.models import MAX_FIELD_COUNT, FieldKind, Form, FormField, Submission
from foyer.forms.serializers import validate_answers
from foyer.forms.versions import compute_form_version
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.uploads.models import Upload
from foyer.uploads.responses import describe_upload
from foyer.uploads.services import attach_uploads


def check_photo_uploads(fields: Sequence[FormField], uploads: Mapping[str, Upload]) -> None:
    photo_keys = {field.key for field in fields if field.kind == FieldKind.PHOTO}
    errors = {
        key: _("Choose a photo.")
        for key, upload in uploads.items()
        if key in photo_keys and not upload.is_image
    }
    if errors:
        raise ValidationError(errors)


def serialize_answer(value: Any) -> Any:
    if isinstance(value, Upload):
        return describe_upload(value)
    return value.isoformat() if isinstance(value, date) else value


@transaction.atomic
def submit_form(
    membership: Membership,
    form_id: UUID,
    answers: Mapping[str, Any],
    client_id: UUID | None = None,
    form_version: str | None = None,
) -> Submission:
    # Claim the id first: a repeated request waits for the original and returns its submission,
    # even if the form has changed since.
    submission, is_created = get_or_create_by_client_id(
        queries.list_own_submissions(membership), client_id, membership=membership
    )
    if not is_created:
        return submission

    form = get_object_or_404(queries.list_form_summaries(membership), id=form_id)
    fields = list(form.fields.all())
    if form_version not in (None, compute_form_version(fields)):
        raise ConflictError("form_changed", _("This form has changed. Check your answers."))
    values = validate_answers(fields, answers)
    upload_ids = {key: value for key, value in values.items() if isinstance(value, UUID)}
    uploads = attach_uploads(membership, upload_ids, submission.id)
    check_photo_uploads(fields, uploads)

    submission.form_id = form_id
    submission.form_title = form.title
    submission.questions = [
        {"key": field.key, "label": field.label, "kind": field.kind} for field in fields
    ]
    submission.answers = {key: serialize_answer(value) for key, value in (values | uploads).items()}
    submission.save()
    return submission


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
    if should_notify and form.is_open:
        notifications.notify_form_published(form)
    publish_update(TargetType.FORM, form.id)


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
    form = save_values(lock_row(Form.objects.all(), form_id), form_changes)
    if fields is not None:
        replace_form_fields(form, fields)
    announce_form(form, should_notify)


@transaction.atomic
def delete_form(form_id: UUID) -> None:
    """Delete the form and its fields. Its submissions stay."""
    delete_row(lock_row(Form.objects.all(), form_id))
    publish_update(TargetType.FORM, form_id)
