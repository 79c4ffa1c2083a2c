import json
from collections.abc import Iterable
from typing import Any

from django.contrib.admin.models import ADDITION, CHANGE, DELETION, LogEntry
from django.contrib.admin.options import get_content_type_for_model
from django.core.exceptions import PermissionDenied
from django.db import models
from django.http import HttpRequest, HttpResponse
from unfold.admin import ModelAdmin

from foyer.console.access import get_access
from foyer.tenants.models import Membership


def write_log_entries(
    request: HttpRequest, rows: Iterable[models.Model], action_flag: int, message: str | list
) -> None:
    """Record who changed `rows`. The log is not encrypted, so `object_repr` stays empty."""
    LogEntry.objects.bulk_create(
        LogEntry(
            user_id=str(request.user.pk),
            content_type=get_content_type_for_model(row),
            object_id=str(row.pk),
            action_flag=action_flag,
            change_message=message if isinstance(message, str) else json.dumps(message),
        )
        for row in rows
    )


def map_author_names(request: HttpRequest, entries: Iterable[LogEntry]) -> dict[Any, str]:
    """Map user ids to the names that the active tenant knows. The operator has no tenant."""
    if get_access(request).organiser is None:
        return {}
    authors = Membership.objects.filter(user_id__in={entry.user_id for entry in entries})
    return {author.user_id: str(author) for author in authors}


class HistoryMixin(ModelAdmin):
    """Logs who changed which fields of a row, and none of the row's text."""

    def history_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        # The log names organisers who are outside a leader's groups.
        if get_access(request).is_leader:
            raise PermissionDenied
        response = super().history_view(request, *args, **kwargs)
        entries = response.context_data["action_list"]
        names = map_author_names(request, entries)
        for entry in entries:
            entry.author_name = names.get(entry.user_id, "An organiser")
        return response

    def construct_change_message(
        self, request: HttpRequest, form: Any, formsets: Any, add: bool = False
    ) -> list:
        # The entries for `formsets` would hold the text of inline rows.
        return super().construct_change_message(request, form, None, add)

    def log_addition(self, request: HttpRequest, obj: Any, message: Any) -> None:
        write_log_entries(request, [obj], ADDITION, message)

    def log_change(self, request: HttpRequest, obj: Any, message: Any) -> None:
        write_log_entries(request, [obj], CHANGE, message)

    def log_deletions(self, request: HttpRequest, queryset: Iterable[models.Model]) -> None:
        write_log_entries(request, queryset, DELETION, "")
