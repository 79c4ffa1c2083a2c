from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from foyer.members.models import MemberImport
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.models import Tenant

IMPORT_LIFETIME = timedelta(days=1)


@shared_task
def delete_expired_imports() -> None:
    def delete_imports(tenant: Tenant) -> None:
        MemberImport.objects.filter(created_at__lt=timezone.now() - IMPORT_LIFETIME).delete()

    run_for_each_tenant(delete_imports)
