import logging

from django.conf import settings
from django.core import mail
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _

from foyer.authentication.models import CodePurpose
from foyer.core.concurrency import ConcurrencyLimit
from foyer.core.errors import UnavailableError
from foyer.mail.errors import is_permanent_refusal

logger = logging.getLogger(__name__)

SUBJECTS = {
    CodePurpose.SIGN_IN: _("Your %(app)s sign-in code"),
    CodePurpose.EMAIL_CHANGE: _("Confirm your new address for %(app)s"),
    CodePurpose.DELETION: _("Your code for deleting data from %(app)s"),
}
INTRODUCTIONS = {
    CodePurpose.SIGN_IN: _("Your sign-in code is %(code)s"),
    CodePurpose.EMAIL_CHANGE: _("To use this address from now on, enter the code %(code)s"),
    CodePurpose.DELETION: _("To request or cancel a deletion, enter the code %(code)s"),
}


class MailUnavailableError(UnavailableError):
    def __init__(self) -> None:
        detail = _("We couldn’t send your code. Try again shortly.")
        super().__init__("mail_unavailable", str(detail))


SMTP_LIMIT = ConcurrencyLimit(6, MailUnavailableError)


def build_code_message(purpose: CodePurpose, email: str, code: str) -> mail.EmailMessage:
    introduction = INTRODUCTIONS[purpose] % {"code": code}
    conditions = _("It works once, for ten minutes. If you didn’t ask for it, ignore this e-mail.")
    return mail.EmailMessage(
        subject=SUBJECTS[purpose] % {"app": settings.APP_NAME},
        body=f"{introduction}\n\n{conditions}\n",
        to=[email],
    )


def send_messages(messages: list[mail.EmailMessage]) -> None:
    """Connect to SMTP even for no messages, so a suppressed send fails as a real one does."""
    try:
        with SMTP_LIMIT.hold_slot(), mail.get_connection() as connection:
            connection.send_messages(messages)
    except OSError as error:
        logger.error("SMTP send failed: error_type=%s", type(error).__name__)
        if is_permanent_refusal(error):
            raise ValidationError(
                _("We can’t deliver to that address. Check it, or ask your administrator."),
                code="mail_rejected",
            ) from error
        raise MailUnavailableError from error


def mask_email(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[:1]}•••@{domain}"
