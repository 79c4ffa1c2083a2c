from django.contrib import admin

from foyer.console.base import ReadOnlyMixin, TenantModelAdmin
from foyer.tenants.models import Membership


@admin.register(Membership)
class MembershipAdmin(ReadOnlyMixin, TenantModelAdmin):
    module = None
    ordering = ["user__email"]
    search_fields = ["user__email"]
