from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from foyer.privacy.tenant_deletion import delete_tenant
from foyer.tenants.models import Tenant


class Command(BaseCommand):
    help = "Delete an organisation, its files and key, and the accounts that belong to no other."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("tenant_id", type=UUID)
        parser.add_argument("--name", required=True, help="Its exact name, as a confirmation.")

    def handle(self, *args: Any, **options: Any) -> None:
        tenant_id, name = options["tenant_id"], options["name"]
        if not Tenant.objects.filter(id=tenant_id, name=name).exists():
            raise CommandError(f"No tenant has tenant_id={tenant_id} and name={name!r}.")
        account_count = delete_tenant(tenant_id)
        self.stdout.write(f"Deleted tenant_id={tenant_id} and account_count={account_count}")
