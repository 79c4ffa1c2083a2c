from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPSenderRefused

MIN_PERMANENT_SMTP_STATUS = 500


def get_refusal_status(error: Exception) -> int | None:
    """Return the status with which SMTP refused a message, or None if it was offered none."""
    if isinstance(error, SMTPRecipientsRefused):
        return min(status for status, _ in error.recipients.values())
    if isinstance(error, SMTPSenderRefused | SMTPDataError):
        return error.smtp_code
    return None


def is_permanent_refusal(error: Exception) -> bool:
    return (get_refusal_status(error) or 0) >= MIN_PERMANENT_SMTP_STATUS
