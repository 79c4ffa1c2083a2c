from typing import Any

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.http import HttpRequest

from foyer.console.filters import AudienceFilter
from foyer.members.models import Invitation
from foyer.tenants.models import IS_INVITED, Guardianship, Membership

IS_NOT_DELIVERED = IS_INVITED & Q(invitation__status=Invitation.Status.FAILED)
IS_DEPENDANT = Q(id__in=Guardianship.objects.values("dependant_id"))
STATUS_FILTERS = {
    "active": ("Joined", Q(status=Membership.Status.ACTIVE, user__isnull=False)),
    "invited": ("Not joined yet", IS_INVITED),
    "failed": ("Not delivered", IS_NOT_DELIVERED),
    "guardian": ("Guardian", Q(id__in=Guardianship.objects.values("guardian_id"))),
    "dependant": ("Dependant", IS_DEPENDANT),
    "no_guardian": ("Needs a guardian", Q(user=None) & ~IS_DEPENDANT),
}


class StatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        labels = {key: label for key, (label, _) in STATUS_FILTERS.items()}
        if failed_count := Membership.objects.filter(IS_NOT_DELIVERED).count():
            labels["failed"] += f" ({failed_count:,})"
        return list(labels.items())

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        _, condition = STATUS_FILTERS.get(self.value() or "", ("", Q()))
        return queryset.filter(condition)


class GroupFilter(AudienceFilter):
    group_ids_path = "group_ids"
