from django.core.mail import EmailMessage
from django.db import transaction

from foyer.feedback.models import Feedback
from foyer.feedback.queries import list_organisation_feedback
from foyer.feedback.responses import SCREENSHOT_FILE_NAME
from foyer.storage.images import IMAGE_MIME_TYPE
from foyer.storage.services import read_file
from foyer.tenants.models import Membership


def build_feedback_email(feedback: Feedback) -> EmailMessage:
    administrators = Membership.objects.filter(
        role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    )
    subject = f"{feedback.tenant}: feedback from {feedback.user}"
    email = EmailMessage(
        # A line break in a name would make the header invalid.
        subject=" ".join(subject.split()),
        body=(
            f"{feedback.user} ({feedback.user.email}) wrote:\n\n"
            f"{feedback.message}\n\n"
            "Reply to this e-mail to answer them.\n"
        ),
        to=list(administrators.values_list("user__email", flat=True)),
        reply_to=[feedback.user.email],
    )
    if feedback.screenshot_key:
        content = read_file(feedback.get_cipher(), feedback.screenshot_key)
        email.attach(SCREENSHOT_FILE_NAME, content, IMAGE_MIME_TYPE)
    return email


def send_pending_emails() -> None:
    """E-mail the active tenant's unsent feedback. A failure leaves it for the next call."""
    pending_feedback = list_organisation_feedback().filter(is_email_pending=True)
    # Newest first, so that a message which always fails does not block later ones.
    for feedback_id in pending_feedback.order_by("-created_at").values_list("id", flat=True):
        with transaction.atomic():
            # The lock keeps two workers from sending the same message.
            rows = pending_feedback.filter(id=feedback_id)
            if feedback := rows.select_for_update(skip_locked=True).first():
                build_feedback_email(feedback).send()
                rows.update(is_email_pending=False)
