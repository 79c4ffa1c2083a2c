from typing import Any

from django.conf import settings
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from foyer.members.invitations import Invitee
from foyer.members.management.arguments import parse_email
from foyer.members.organisations import create_tenant
from foyer.tenants.models import Membership


class Command(BaseCommand):
    help = "Create an organisation and invite its first administrator."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--admin-email", required=True, type=parse_email)
        parser.add_argument("--time-zone", default="UTC", help="An IANA name: Europe/London.")

    def handle(self, *args: Any, **options: Any) -> None:
        administrator = Invitee(options["admin_email"], role=Membership.Role.ADMIN)
        try:
            tenant = create_tenant(options["name"], options["time_zone"], administrator)
        except ValidationError as error:
            details = [
                f"{name}={options[name]!r}: {messages[0]}"
                for name, messages in error.message_dict.items()
            ]
            raise CommandError(" ".join(details)) from error
        self.stdout.write(f"Created tenant_id={tenant.id}")
        self.stdout.write(f"{administrator.email} can sign in at {settings.PUBLIC_URL}/admin")
