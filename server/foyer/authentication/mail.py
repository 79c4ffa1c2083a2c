import logging

from django.core import mail

from foyer.core.errors import UnavailableError

logger = logging.getLogger(__name__)


def build_sign_in_message(email: str, code: str) -> mail.EmailMessage:
    return mail.EmailMessage(
        subject="Your Foyer sign-in code",
        body=(
            f"Your sign-in code is {code}\n\n"
            "It works once, for ten minutes. If you didn’t ask for it, ignore this e-mail.\n"
        ),
        to=[email],
    )


def send_messages(messages: list[mail.EmailMessage]) -> None:
    """Connect to SMTP even for no messages, so a suppressed send fails as a real one does."""
    try:
        with mail.get_connection() as connection:
            connection.send_messages(messages)
    except OSError as error:
        logger.error("SMTP send failed: error_type=%s", type(error).__name__)
        raise UnavailableError(
            "mail_unavailable", "We couldn’t send your code. Try again shortly."
        ) from error


def mask_email(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[:1]}•••@{domain}"
