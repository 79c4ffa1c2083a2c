from io import BytesIO
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.feedback import queries
from foyer.feedback.mail import FEEDBACK_MAIL
from foyer.feedback.models import Feedback, FeedbackChannel
from foyer.mail.services import enqueue_mail
from foyer.storage.services import delete_files_on_commit, read_file, save_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.uploads.models import Upload
from foyer.uploads.services import attach_uploads, delete_uploads

SCREENSHOT_FIELD_NAME = "screenshotUrl"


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
    if screenshot_id:
        move_screenshot(membership, screenshot_id, feedback)
    if is_for_organisation:
        enqueue_mail(FEEDBACK_MAIL, feedback.tenant_id, [{"feedback_id": str(feedback.id)}])
    return feedback


@transaction.atomic
def delete_feedback(feedback: QuerySet[Feedback]) -> None:
    delete_files_on_commit(feedback.values_list("screenshot_key", flat=True))
    feedback.delete()


def delete_user_feedback(user: User, tenant_id: UUID | None) -> None:
    """Delete what `user` sent to `tenant_id`; None selects feedback to the app maker."""
    delete_feedback(queries.list_user_feedback(user).filter(tenant=tenant_id))
