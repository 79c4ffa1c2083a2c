from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from foyer.members.delivery import deliver_invitations
from foyer.members.models import MemberImport
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.models import Tenant
from foyer.tenants.queries import get_active_tenant
from foyer.tenants.scope import activate_tenant

IMPORT_LIFETIME = timedelta(days=1)


@shared_task
def send_tenant_invitations(tenant_id: str) -> None:
    with activate_tenant(tenant_id):
        deliver_invitations(get_active_tenant())


@shared_task
def send_due_invitations() -> None:
    run_for_each_tenant(deliver_invitations)


@shared_task
def delete_expired_imports() -> None:
    def delete_imports(tenant: Tenant) -> None:
        MemberImport.objects.filter(created_at__lt=timezone.now() - IMPORT_LIFETIME).delete()

    run_for_each_tenant(delete_imports)
