"""What every list shares. A phone shows the first column as a title and the rest as a caption."""

from copy import copy
from datetime import datetime
from operator import attrgetter
from typing import Any

from django.contrib import admin
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.contrib.admin.views.main import ORDER_VAR, PAGE_VAR, ChangeList
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html
from unfold.admin import ModelAdmin

from foyer.console.effects import format_day_and_time
from foyer.console.filters import GROUP_PARAMETER, PERIOD_PARAMETER, UPCOMING, PeriodMixin
from foyer.tenants.models import Group


def build_column(field_path: str, label: str) -> Any:
    """Return a `list_display` entry that shows the field at `field_path` under `label`."""

    @admin.display(description=label, ordering=field_path)
    def get_value(row: Model) -> Any:
        value = attrgetter(field_path.replace("__", "."))(row)
        # As a read-only field, Django would print a datetime unformatted and in UTC.
        if isinstance(value, datetime):
            return format_html('<span class="nowrap">{}</span>', format_day_and_time(value))
        return value

    return get_value


def get_audience_url(row: Model) -> str:
    """Return the page that shows who has replied to, read, sent or done `row`."""
    return reverse("admin:audience", args=[row._meta.model_name, row.pk])


def is_default_view(request: HttpRequest) -> bool:
    """A search, an export, an action or a link to certain rows has no default period."""
    is_list_page = request.method == "GET" and request.path.endswith("/")
    return is_list_page and set(request.GET) <= {GROUP_PARAMETER, ORDER_VAR, PAGE_VAR}


def is_action_request(request: HttpRequest) -> bool:
    return ACTION_CHECKBOX_NAME in request.POST and "_save" not in request.POST


class ConsoleChangeList(ChangeList):
    model_admin: Any

    def __init__(self, request: HttpRequest, model: type[Model], *args: Any) -> None:
        list_request: Any = copy(request)
        if isinstance(admin.site.get_model_admin(model), PeriodMixin) and is_default_view(request):
            # The page's links and forms then carry the period.
            list_request.GET = request.GET.copy()
            list_request.GET[PERIOD_PARAMETER] = UPCOMING
        super().__init__(list_request, model, *args)
        self.preserved_filters = self.model_admin.get_preserved_filters(request)

    def get_ordering(self, request: HttpRequest, queryset: QuerySet) -> list[Any]:
        ordering = super().get_ordering(request, queryset)
        if ORDER_VAR in self.params or not isinstance(self.model_admin, PeriodMixin):
            return ordering
        return [*self.model_admin.get_period_ordering(self.params.get(PERIOD_PARAMETER)), *ordering]

    def get_results(self, request: HttpRequest) -> None:
        if is_action_request(request):
            # An action calls `get_queryset` for its rows and renders no list, so skip the count.
            self.queryset = self.queryset.none()
        super().get_results(request)
        if "format_audience" in self.list_display:
            groups = list(Group.objects.values_list("id", "name"))
            for row in self.result_list:
                row.audience_names = [name for id, name in groups if id in row.audience_group_ids]

    def url_for_result(self, result: Model) -> str:
        if self.model_admin.opens_audience_page:
            return get_audience_url(result)
        return super().url_for_result(result)

    @property
    def page(self) -> Any:
        return self.paginator.get_page(self.page_num)

    @property
    def is_narrowed(self) -> bool:
        names = {name for name, value in self.params.items() if value}
        return bool(names - {PERIOD_PARAMETER, ORDER_VAR})


class ListMixin(ModelAdmin):
    list_per_page = 50
    show_full_result_count = False
    show_facets = admin.ShowFacets.NEVER
    # Tells a new organisation what the list is for.
    empty_list_hint = "This list fills as people use the app."
    # Otherwise a row opens its form.
    opens_audience_page = False

    def get_changelist(self, request: HttpRequest, **kwargs: Any) -> Any:
        return ConsoleChangeList

    def action_checkbox(self, obj: Model) -> str:
        html = '<label><input type="checkbox" name="{}" value="{}" aria-label="Select"></label>'
        return format_html(html, ACTION_CHECKBOX_NAME, obj.pk)

    @admin.display(description="Audience")
    def format_audience(self, row: Any) -> str:
        return ", ".join(row.audience_names) or "Everyone"
