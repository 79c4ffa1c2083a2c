from collections import deque
from typing import Any

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

sent_messages: deque[EmailMessage] = deque(maxlen=2000)


class MailboxBackend(BaseEmailBackend):
    """Prints each message and keeps it in memory, newest first, for GET /dev/mailbox."""

    def send_messages(self, email_messages: Any) -> int:
        for message in email_messages:
            recipients = ", ".join(message.recipients())
            print(f"Mail to {recipients}: {message.subject}\n{message.body}", flush=True)
            sent_messages.appendleft(message)
        return len(email_messages)
