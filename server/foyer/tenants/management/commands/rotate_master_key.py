from typing import Any

from cryptography.fernet import InvalidToken
from django.core.management import BaseCommand, CommandError
from django.db import transaction

from foyer.tenants.master_key import get_master_cipher
from foyer.tenants.models import PlatformKey, Tenant


def rewrap_data_key(key_owner: Tenant | PlatformKey) -> None:
    try:
        key_owner.wrapped_data_key = get_master_cipher().rotate(key_owner.wrapped_data_key).decode()
    except InvalidToken:
        raise CommandError(
            f"No key in MASTER_KEYS unwraps the data key of id={key_owner.pk}. Nothing was changed."
        ) from None
    key_owner.save(update_fields=["wrapped_data_key"])


class Command(BaseCommand):
    help = "Rewrap every data key under the first key in MASTER_KEYS."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        key_owners: list[Tenant | PlatformKey] = [*Tenant.objects.all(), *PlatformKey.objects.all()]
        for key_owner in key_owners:
            rewrap_data_key(key_owner)
        self.stdout.write(f"Rewrapped {len(key_owners)} data keys.")
