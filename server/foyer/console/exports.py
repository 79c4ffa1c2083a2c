from collections.abc import Callable
from io import BytesIO
from itertools import chain
from typing import Any

from django.contrib import admin
from django.contrib.admin.options import IncorrectLookupParameters
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import FileResponse, Http404, HttpRequest
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.text import slugify
from unfold.admin import ModelAdmin

from foyer.console.spreadsheets import write_csv, write_xlsx

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
FORMATS = {"csv": (write_csv, "text/csv; charset=utf-8"), "xlsx": (write_xlsx, XLSX_CONTENT_TYPE)}

ExportColumns = list[tuple[str, Callable[[Any], Any]]]


class ExportMixin(ModelAdmin):
    """Exports the filtered list, or the selected rows, as CSV or XLSX.

    `export_columns` pairs each header with a function of the row. Override `get_export_columns`
    when the columns depend on the rows.
    """

    export_columns: ExportColumns = []
    actions: list[Any] = ["export_selected_xlsx", "export_selected_csv"]
    list_before_template = "console/export_buttons.html"

    def get_export_columns(self, request: HttpRequest, queryset: QuerySet) -> ExportColumns:
        return self.export_columns

    def get_urls(self) -> list[URLPattern]:
        export_urls = [
            path(
                f"export.{extension}",
                self.admin_site.admin_view(self.export_list),
                {"extension": extension},
                name=f"{self.opts.app_label}_{self.opts.model_name}_export_{extension}",
            )
            for extension in FORMATS
        ]
        return [*export_urls, *super().get_urls()]

    def export_list(self, request: HttpRequest, extension: str) -> FileResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        try:
            queryset = self.get_changelist_instance(request).queryset
        except IncorrectLookupParameters as error:
            raise Http404 from error
        return self.export_rows(request, queryset, extension)

    @admin.action(description="Export selected for Excel", permissions=["view"])
    def export_selected_xlsx(self, request: HttpRequest, queryset: QuerySet) -> FileResponse:
        return self.export_rows(request, queryset, "xlsx")

    @admin.action(description="Export selected as CSV", permissions=["view"])
    def export_selected_csv(self, request: HttpRequest, queryset: QuerySet) -> FileResponse:
        return self.export_rows(request, queryset, "csv")

    def export_rows(self, request: HttpRequest, queryset: QuerySet, extension: str) -> FileResponse:
        columns = self.get_export_columns(request, queryset)
        headers = [header for header, _ in columns]
        rows = ([get_value(row) for _, get_value in columns] for row in queryset)
        write_table, content_type = FORMATS[extension]
        return FileResponse(
            BytesIO(write_table(chain([headers], rows))),
            as_attachment=True,
            filename=f"{slugify(self.opts.verbose_name_plural)}-{timezone.localdate()}.{extension}",
            content_type=content_type,
        )
