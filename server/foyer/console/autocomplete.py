from typing import Any

from django.contrib.admin.views.autocomplete import AutocompleteJsonView
from django.db.models import QuerySet
from django.http import HttpRequest

from foyer.console.access import get_access, get_organiser
from foyer.console.scope import filter_managed
from foyer.tenants.models import Membership


class MemberAutocompleteView(AutocompleteJsonView):
    """Suggests members, also to leaders, who cannot open the member list."""

    def has_perm(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.model_admin.model is Membership and get_access(request).organiser is not None

    def get_queryset(self) -> QuerySet:
        return filter_managed(get_organiser(self.request), super().get_queryset())
