from django.core.mail import EmailMessage

from foyer.feedback.models import Feedback
from foyer.feedback.queries import list_organisation_feedback
from foyer.feedback.responses import SCREENSHOT_FILE_NAME
from foyer.mail.kinds import MailKind, MailParameters
from foyer.storage.images import IMAGE_MIME_TYPE
from foyer.storage.services import read_file
from foyer.tenants.models import Membership


def build_feedback_email(feedback: Feedback) -> EmailMessage:
    administrators = Membership.objects.filter(
        role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    )
    email = EmailMessage(
        subject=f"{feedback.tenant}: feedback from {feedback.user}",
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


def prepare_feedback_email(parameters: MailParameters) -> EmailMessage | None:
    feedback = list_organisation_feedback().filter(id=parameters["feedback_id"]).first()
    return build_feedback_email(feedback) if feedback else None


FEEDBACK_MAIL = MailKind(name="feedback", prepare_message=prepare_feedback_email)
