from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from foyer.accounts.models import User
from foyer.members.management.arguments import parse_email


class Command(BaseCommand):
    help = "Let an address see the list of organisations and feedback to the app maker at /admin."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=parse_email)
        parser.add_argument("--revoke", action="store_true", help="End the operator's access.")

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"]
        if not options["revoke"]:
            User.objects.update_or_create(email=email, defaults={"is_operator": True})
            self.stdout.write(f"{email} is an operator.")
        elif User.objects.filter(email=email, is_operator=True).update(is_operator=False):
            self.stdout.write(f"{email} is no longer an operator.")
        else:
            raise CommandError(f"No operator has email={email}.")
