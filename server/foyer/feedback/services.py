from datetime import timedelta
from io import BytesIO
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet, TextField
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.core.errors import RateLimitError
from foyer.core.validators import validate_column_value, validate_text
from foyer.core.writes import (
    Values,
    attribute_errors_to,
    lock_row,
    require_field_names,
    save_values,
)
from foyer.feedback import queries
from foyer.feedback.mail import FEEDBACK_MAIL
from foyer.feedback.models import MESSAGE_MAX_LENGTH, Feedback, FeedbackChannel
from foyer.feedback.notifications import FEEDBACK_ANSWERED
from foyer.mail.services import enqueue_mail
from foyer.notifications.kinds import Parameters
from foyer.notifications.live import publish_update
from foyer.notifications.services import notify_members
from foyer.storage.services import delete_files_on_commit, read_file, save_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.uploads.models import Upload
from foyer.uploads.services import attach_uploads, delete_uploads

SCREENSHOT_FIELD_NAME = "screenshotUrl"
MAX_DAILY_FEEDBACK_COUNT = 50


def enforce_daily_limit(membership: Membership) -> None:
    """Call after the insert, in its transaction."""
    since = timezone.now() - timedelta(days=1)
    recent_feedback = queries.list_own_feedback(membership).filter(created_at__gt=since)
    if recent_feedback.count() > MAX_DAILY_FEEDBACK_COUNT:
        detail = _("You’ve sent a lot of messages today. Try again tomorrow.")
        raise RateLimitError("feedback_limit_reached", detail)


def validate_feedback(channel: str, message: str, app_version: str, platform: str) -> None:
    draft = Feedback(channel=channel, app_version=app_version, platform=platform)
    draft.clean_fields(exclude=["user", "tenant"])
    # The message's column holds ciphertext, so the model cannot validate it.
    with attribute_errors_to("message"):
        validate_column_value(TextField(max_length=MESSAGE_MAX_LENGTH), message)


def move_screenshot(membership: Membership, upload_id: UUID, feedback: Feedback) -> None:
    """Re-encrypt the upload under the feedback's key, and leave no copy with the tenant."""
    [upload] = attach_uploads(membership, {SCREENSHOT_FIELD_NAME: upload_id}, feedback.id).values()
    if not upload.is_image:
        raise ValidationError({SCREENSHOT_FIELD_NAME: _("Choose a picture.")})
    content = read_file(get_tenant_cipher(), upload.storage_key)
    feedback.screenshot_key = save_file(feedback.get_cipher(), BytesIO(content))
    feedback.save(update_fields=["screenshot_key"])
    delete_uploads(Upload.objects.filter(id=upload.id))


@transaction.atomic
def create_feedback(
    membership: Membership,
    channel: str,
    message: str,
    *,
    client_id: UUID | None = None,
    screenshot_id: UUID | None = None,
    app_version: str = "",
    platform: str = "",
) -> Feedback:
    validate_feedback(channel, message, app_version, platform)
    is_for_organisation = channel == FeedbackChannel.ORGANISATION
    feedback, is_created = get_or_create_by_client_id(
        queries.list_own_feedback(membership),
        client_id,
        user_id=membership.user_id,
        tenant_id=membership.tenant_id if is_for_organisation else None,
        channel=channel,
        message=message,
        app_version=app_version,
        platform=platform,
    )
    if not is_created:
        return feedback
    enforce_daily_limit(membership)
    if screenshot_id:
        move_screenshot(membership, screenshot_id, feedback)
    if is_for_organisation:
        enqueue_mail(FEEDBACK_MAIL, feedback.tenant_id, [{"feedback_id": str(feedback.id)}])
    return feedback


@transaction.atomic
def update_feedback(feedback_id: UUID, changes: Values) -> None:
    """Set `reply` and `is_handled`. A new or changed reply notifies the sender."""
    require_field_names(changes, ["reply", "is_handled"])
    feedback = lock_row(queries.list_organisation_feedback(), feedback_id)
    senders = Membership.objects.filter(user_id=feedback.user_id, status=Membership.Status.ACTIVE)
    field_changes = dict(changes)
    reply = field_changes.pop("reply", feedback.reply).strip()
    if reply != feedback.reply:
        with attribute_errors_to("reply"):
            validate_text(reply, MESSAGE_MAX_LENGTH)
        feedback.reply, feedback.replied_at = reply, timezone.now() if reply else None
        if reply and not senders.exists():
            raise ValidationError({"reply": "The sender has left, and can’t read an answer here."})
        if reply:
            notify_members(senders, FEEDBACK_ANSWERED, feedback.id, Parameters())
    save_values(feedback, field_changes)
    publish_update(TargetType.FEEDBACK, feedback.id, senders.values_list("id", flat=True))


@transaction.atomic
def delete_feedback(feedback: QuerySet[Feedback]) -> None:
    delete_files_on_commit(feedback.values_list("screenshot_key", flat=True))
    feedback.delete()


def delete_user_feedback(user: User, tenant_id: UUID | None) -> None:
    """Delete what `user` sent to `tenant_id`; None selects feedback to the app maker."""
    delete_feedback(queries.list_user_feedback(user).filter(tenant=tenant_id))
