from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import ValidationError

from foyer.core.errors import ConflictError
from foyer.core.queries import get_row_or_404
from foyer.forms import notifications, queries
from foyer.forms.models import FieldKind, Form, FormField, Submission
from foyer.forms.serializers import validate_answers
from foyer.forms.versions import compute_form_version
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.uploads.models import Upload
from foyer.uploads.responses import describe_upload
from foyer.uploads.services import attach_uploads

QUESTION_PROPERTIES = ("key", "label", "kind")


def check_photo_uploads(
    field_rows: Sequence[Mapping[str, Any]], uploads: Mapping[str, Upload]
) -> None:
    photo_keys = {row["key"] for row in field_rows if row["kind"] == FieldKind.PHOTO}
    errors = {
        key: "Choose a photo."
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

    form_row = get_row_or_404(queries.list_form_rows(membership), id=form_id)
    field_rows = form_row["field_rows"]
    if form_version not in (None, compute_form_version(field_rows)):
        raise ConflictError("form_changed", "This form has changed. Check your answers.")
    values = validate_answers(field_rows, answers)
    upload_ids = {key: value for key, value in values.items() if isinstance(value, UUID)}
    uploads = attach_uploads(membership, upload_ids, submission.id)
    check_photo_uploads(field_rows, uploads)

    submission.form_id = form_id
    submission.form_title = form_row["title"]
    submission.questions = [{name: row[name] for name in QUESTION_PROPERTIES} for row in field_rows]
    submission.answers = {key: serialize_answer(value) for key, value in (values | uploads).items()}
    submission.save()
    return submission


@transaction.atomic
def save_form(form: Form, *, should_notify: bool = False) -> None:
    form.save()
    publish_update(TargetType.FORM, form.id)
    if should_notify and form.is_open:
        notifications.notify_form_published(form)


@transaction.atomic
def delete_form(form: Form) -> None:
    """Delete the form and its fields. Its submissions stay."""
    publish_update(TargetType.FORM, form.id)
    form.delete()


@transaction.atomic
def set_form_fields(form: Form, fields: Sequence[FormField]) -> None:
    """Make `fields`, in this order, the form's only fields."""
    form.fields.exclude(id__in=[field.id for field in fields]).delete()
    for position, field in enumerate(fields):
        field.form = form
        field.position = position
        field.save()
