import hashlib
from collections.abc import Iterable, Sequence
from operator import attrgetter
from typing import Any

from django.contrib.admin.utils import model_ngettext
from django.db import DEFAULT_DB_ALIAS, models
from django.db.models import QuerySet
from django.db.models.deletion import Collector
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils.text import capfirst
from unfold.admin import ModelAdmin

from foyer.console.effects import Effect, describe_effects, format_day_and_time
from foyer.core.errors import ConflictError

MAX_LISTED_ROW_COUNT = 50


class ConfirmationMixin(ModelAdmin):
    """The pages that confirm a deletion or a bulk action.

    Each names the selected rows, with their `row_date_attribute`, and counts the related rows.
    """

    delete_confirmation_template = "console/delete_confirmation.html"
    delete_selected_confirmation_template = delete_confirmation_template
    deletion_warning = "This can’t be undone."
    # A dotted path, such as "event.starts_at".
    row_date_attribute: str | None = None

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        """Return what deleting `rows` does to each model that refers to them."""
        return []

    def describe_row(self, row: models.Model) -> str:
        value = attrgetter(self.row_date_attribute)(row) if self.row_date_attribute else None
        return f"{row} ({format_day_and_time(value)})" if value else str(row)

    def list_row_names(self, rows: Sequence[models.Model]) -> list[str]:
        remaining_count = len(rows) - MAX_LISTED_ROW_COUNT
        names = [self.describe_row(row) for row in rows[:MAX_LISTED_ROW_COUNT]]
        return [*names, f"and {remaining_count:,} more"] if remaining_count > 0 else names

    def compute_selection_digest(self, rows: Iterable[models.Model]) -> str:
        return hashlib.sha256(" ".join(sorted(str(row.pk) for row in rows)).encode()).hexdigest()

    def require_confirmed_selection(
        self, request: HttpRequest, rows: Iterable[models.Model]
    ) -> None:
        """Refuse when "all matching rows" are no longer those that the confirmation page listed."""
        confirmed_digest = request.POST.get("selection_digest")
        if confirmed_digest and confirmed_digest != self.compute_selection_digest(rows):
            raise ConflictError("selection_changed", "The list has changed since. Select again.")

    def list_protecting_rows(self, rows: Iterable[models.Model]) -> Iterable[models.Model]:
        try:
            # Unlike the admin's own collector, this one does not load every cascading row.
            Collector(using=DEFAULT_DB_ALIAS).collect(list(rows))
        except models.ProtectedError as error:
            return error.protected_objects
        except models.RestrictedError as error:
            return error.restricted_objects
        return []

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple:
        """Name only the selected rows: related rows can be private to a member."""
        self.require_confirmed_selection(request, objs)
        protecting_rows = self.list_protecting_rows(objs)
        protecting_models = {capfirst(row._meta.verbose_name_plural) for row in protecting_rows}
        counts = {model_ngettext(self.opts, len(objs)): len(objs)}
        if not all(self.has_delete_permission(request, row) for row in objs):
            raise ConflictError("deletion_forbidden", "Some of these can’t be deleted.")
        return self.list_row_names(objs), counts, set(), list(protecting_models)

    def render_confirmation(
        self,
        request: HttpRequest,
        rows: Any,
        *,
        title: str,
        message: str,
        submit_label: str,
        effects: Iterable[Effect] = (),
    ) -> TemplateResponse | None:
        """Return the page that confirms a bulk action on `rows`, or None once it is confirmed."""
        if "is_confirmed" in request.POST:
            self.require_confirmed_selection(request, rows)
            return None
        context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "queryset": rows,
            "row_names": self.list_row_names(rows),
            "effect_lines": describe_effects(effects),
            "title": title,
            "message": message,
            "submit_label": submit_label,
        }
        return TemplateResponse(request, "console/confirmation.html", context)
