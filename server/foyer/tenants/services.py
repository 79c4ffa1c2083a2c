from typing import IO

from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.db import transaction
from django.utils.translation import gettext as _

from foyer.accounts.models import User, normalize_name
from foyer.core.image_conversion import convert_image
from foyer.core.writes import lock_row
from foyer.tenants.models import Tenant
from foyer.tenants.queries import list_active_user_memberships
from foyer.tenants.scope import get_active_tenant_id

LOGO_SIZE_PX = 256


def convert_logo(image_file: IO[bytes]) -> bytes:
    """Return a small PNG without metadata, because the logo is served publicly."""
    return convert_image(image_file, "PNG", LOGO_SIZE_PX, LOGO_SIZE_PX)


@transaction.atomic
def set_tenant_logo(tenant: Tenant, image_file: IO[bytes]) -> None:
    content = ContentFile(convert_logo(image_file))
    remove_tenant_logo(tenant)
    tenant.logo.save("logo.png", content, save=False)
    tenant.save(update_fields=["logo"])


def remove_tenant_logo(tenant: Tenant) -> None:
    if file_name := tenant.logo.name:
        tenant.logo = ""
        tenant.save(update_fields=["logo"])
        transaction.on_commit(lambda: tenant.logo.storage.delete(file_name), robust=True)


@transaction.atomic
def rename_user(user: User, display_name: str) -> None:
    """Rename the account and its active memberships. Other tenants do not learn the name."""
    name = normalize_name(display_name)
    if not name:
        raise ValidationError({"displayName": _("Enter your name.")})
    user.display_name = name
    user.save(update_fields=["display_name"])
    list_active_user_memberships([user.id]).update(name=user.display_name)


def lock_active_tenant() -> Tenant:
    """Serialise the changes to a tenant's settings, groups and memberships until commit."""
    return lock_row(Tenant.objects.all(), get_active_tenant_id())
