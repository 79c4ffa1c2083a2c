import secrets

from django.core.mail import EmailMessage
from django.core.management import call_command
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo.seed import seed_demo
from dev.mailbox import sent_messages
from foyer.core.views import PublicView


def find_html_part(message: EmailMessage) -> str | None:
    alternatives = getattr(message, "alternatives", [])
    return alternatives[0].content if alternatives else None


class MailboxView(PublicView):
    schema = None

    def get(self, request: Request) -> Response:
        """List sent mail, newest first, optionally only for the recipient in `?to=`."""
        recipient = request.query_params.get("to")
        return Response(
            [
                {
                    "to": message.recipients(),
                    "subject": message.subject,
                    "body": message.body,
                    "html": find_html_part(message),
                }
                for message in list(sent_messages)
                if recipient is None or recipient in message.recipients()
            ]
        )


class DemoCopyView(PublicView):
    schema = None

    def post(self, request: Request) -> Response:
        """Seed a private copy of the organisations in `organisationKeys`, for one e2e test."""
        email_tag = secrets.token_hex(3)
        return Response(seed_demo(request.data["organisationKeys"], email_tag), status=201)


class TenantCreationView(PublicView):
    schema = None

    def post(self, request: Request) -> Response:
        """Run `manage.py create_tenant` in this process, so its mail reaches the dev mailbox."""
        name, email = request.data["name"], request.data["adminEmail"]
        call_command("create_tenant", f"--name={name}", f"--admin-email={email}")
        return Response(status=204)
