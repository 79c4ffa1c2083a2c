from collections.abc import Callable, Mapping
from dataclasses import dataclass

from django.core.mail import EmailMessage

MailParameters = Mapping[str, str]


@dataclass(frozen=True, kw_only=True)
class MailKind:
    """One kind of e-mail. Its functions run when it is sent, in the scope of its tenant."""

    name: str
    # Returns None if the mail is obsolete. Its writes are rolled back unless SMTP accepts the mail.
    prepare_message: Callable[[MailParameters], EmailMessage | None]
    # Called when SMTP rejects the mail permanently, or its retries expire.
    record_failure: Callable[[MailParameters], None] | None = None
    # Bulk mail waits for all other mail.
    is_bulk: bool = False
