from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from foyer.members.models import MemberImport
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.models import Tenant

IMPORT_LIFETIME = timedelta(days=1)


@shared_task
def delete_expired_imports() -> None:
    is_expired = Q(created_at__lt=timezone.now() - IMPORT_LIFETIME)

    def delete_imports(tenant: Tenant) -> None:
        MemberImport.objects.filter(is_expired).delete()

    run_for_due_tenants(MemberImport, is_expired, delete_imports)
