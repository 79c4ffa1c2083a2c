from django.conf import settings
from django.core.mail import EmailMessage
from django.urls import reverse

from foyer.feedback.models import Feedback
from foyer.feedback.queries import list_organisation_feedback
from foyer.feedback.responses import SCREENSHOT_FILE_NAME
from foyer.mail.kinds import MailKind, MailParameters
from foyer.storage.images import IMAGE_MIME_TYPE
from foyer.storage.services import read_file
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_active_administrators


def build_feedback_email(feedback: Feedback) -> EmailMessage:
    sender = Membership.objects.get(user_id=feedback.user_id)
    url = settings.PUBLIC_URL + reverse("admin:feedback_feedback_change", args=[feedback.id])
    email = EmailMessage(
        subject=f"{feedback.tenant}: feedback from {sender}",
        body=(
            f"{sender} ({sender.email}) wrote:\n\n"
            f"{feedback.message}\n\n"
            f"Reply to this e-mail, or write an answer that they read in the app:\n{url}\n"
        ),
        to=list(list_active_administrators().values_list("email", flat=True)),
        reply_to=[sender.email],
    )
    if feedback.screenshot_key:
        content = read_file(feedback.get_cipher(), feedback.screenshot_key)
        email.attach(SCREENSHOT_FILE_NAME, content, IMAGE_MIME_TYPE)
    return email


def prepare_feedback_email(parameters: MailParameters) -> EmailMessage | None:
    feedback = list_organisation_feedback().filter(id=parameters["feedback_id"]).first()
    return build_feedback_email(feedback) if feedback else None


FEEDBACK_MAIL = MailKind(name="feedback", prepare_message=prepare_feedback_email)
