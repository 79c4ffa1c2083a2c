import asyncio
import email
import email.policy
import re
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller

from stack.processes import LOOPBACK_HOST


class SmtpServer:
    """A loopback SMTP server that keeps what it receives, or refuses it while `is_failing`."""

    def __init__(self, port: int) -> None:
        self.controller = Controller(self, hostname=LOOPBACK_HOST, port=port, ready_timeout=60)
        self.messages: list[EmailMessage] = []
        self.is_failing = False
        self.is_hanging = False
        self.delay_seconds = 0.0

    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:  # noqa: N802
        await asyncio.sleep(self.delay_seconds)
        while self.is_hanging:
            await asyncio.sleep(0.05)
        if self.is_failing:
            return "451 Temporary failure"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def find_message(self, recipient: str, subject_text: str = "") -> EmailMessage | None:
        for message in reversed(self.messages):
            if recipient in message["To"] and subject_text in message["Subject"]:
                return message
        return None

    def read_sign_in_code(self, recipient: str) -> str:
        message = self.find_message(recipient, "sign-in code")
        if message is None:
            raise LookupError(f"No sign-in code was sent to recipient={recipient}.")
        return re.findall(r"\d{6}", message.get_content())[0]
