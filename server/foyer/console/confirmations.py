from collections.abc import Iterable, Sequence
from typing import Any

from django.contrib.admin.utils import model_ngettext
from django.db import DEFAULT_DB_ALIAS, models
from django.db.models.deletion import Collector
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils.text import capfirst
from unfold.admin import ModelAdmin

from foyer.core.errors import ConflictError

MAX_LISTED_ROW_COUNT = 50


def list_row_names(rows: Sequence[models.Model]) -> list[str]:
    remaining_count = len(rows) - MAX_LISTED_ROW_COUNT
    names = [str(row) for row in rows[:MAX_LISTED_ROW_COUNT]]
    return [*names, f"and {remaining_count:,} more"] if remaining_count > 0 else names


class ConfirmationMixin(ModelAdmin):
    """The pages that confirm a deletion or a bulk action."""

    delete_confirmation_template = "console/delete_confirmation.html"
    delete_selected_confirmation_template = delete_confirmation_template
    deletion_warning = "Everything that belongs to it is deleted too. This can’t be undone."

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple:
        """Name only the selected rows: related rows can be private to a member."""
        protecting_rows: Iterable[models.Model] = []
        try:
            # Unlike the admin's own collector, this one does not load every cascading row.
            Collector(using=DEFAULT_DB_ALIAS).collect(list(objs))
        except models.ProtectedError as error:
            protecting_rows = error.protected_objects
        except models.RestrictedError as error:
            protecting_rows = error.restricted_objects
        protecting_models = {capfirst(row._meta.verbose_name_plural) for row in protecting_rows}
        counts = {model_ngettext(self.opts, len(objs)): len(objs)}
        if not all(self.has_delete_permission(request, row) for row in objs):
            raise ConflictError("deletion_forbidden", "Some of these can’t be deleted.")
        return list_row_names(objs), counts, set(), list(protecting_models)

    def render_confirmation(
        self, request: HttpRequest, rows: Any, *, title: str, message: str, submit_label: str
    ) -> TemplateResponse | None:
        """Return the page that confirms a bulk action on `rows`, or None once it is confirmed."""
        if "is_confirmed" in request.POST:
            return None
        context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "row_names": list_row_names(rows),
            "title": title,
            "message": message,
            "submit_label": submit_label,
        }
        return TemplateResponse(request, "console/confirmation.html", context)
