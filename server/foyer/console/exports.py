from collections.abc import Callable, Generator, Iterator
from contextlib import ExitStack
from contextvars import copy_context
from functools import partial
from typing import Any

from django.contrib import admin
from django.contrib.admin.options import IncorrectLookupParameters
from django.core.exceptions import PermissionDenied, ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, StreamingHttpResponse
from django.urls import URLPattern, path
from django.utils import timezone
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from unfold.admin import ModelAdmin

from foyer.console.spreadsheets import BATCH_ROW_COUNT, stream_csv, stream_xlsx
from foyer.core.concurrency import ConcurrencyLimit
from foyer.core.errors import UnavailableError

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
FORMATS = {"csv": (stream_csv, "text/csv; charset=utf-8"), "xlsx": (stream_xlsx, XLSX_CONTENT_TYPE)}
# A workbook is complete before its first byte is sent, which must precede the proxy's timeout.
MAX_XLSX_ROW_COUNT = 50_000
MAX_XLSX_CELL_COUNT = 500_000
BUSY_MESSAGE = "Other large exports are running. Try again in a minute."
LARGE_EXPORT_LIMIT = ConcurrencyLimit(2, partial(UnavailableError, "export_busy", BUSY_MESSAGE))

ExportColumns = list[tuple[str, Callable[[Any], Any]]]


def check_xlsx_size(row_count: int, column_count: int) -> None:
    max_row_count = min(MAX_XLSX_ROW_COUNT, MAX_XLSX_CELL_COUNT // column_count)
    if row_count > max_row_count:
        raise ValidationError(
            f"An Excel export of this list holds up to {max_row_count:,} rows, and you chose "
            f"{row_count:,}. Filter the list, or export it as CSV, which Excel also opens."
        )


def read_table(queryset: QuerySet, columns: ExportColumns) -> Iterator[list[Any]]:
    yield [header for header, _ in columns]
    # Outside a transaction, PostgreSQL copies the cursor's whole result before the first row.
    with transaction.atomic():
        for row in queryset.iterator(BATCH_ROW_COUNT):
            yield [get_value(row) for _, get_value in columns]


class ExportStream(Iterator[bytes]):
    """Reads `chunks` with the view's tenant and time zone, which end when the view returns."""

    def __init__(self, chunks: Generator[bytes, None, None], is_large: bool) -> None:
        self.chunks = chunks
        self.context = copy_context()
        self.exit_stack = ExitStack()
        if is_large:
            self.exit_stack.enter_context(LARGE_EXPORT_LIMIT.hold_slot())
        self.exit_stack.callback(chunks.close)

    def __next__(self) -> bytes:
        return self.context.run(next, self.chunks)

    def close(self) -> None:
        """Django calls this after the last chunk, or when the client has disconnected."""
        self.exit_stack.close()


def build_export_response(
    queryset: QuerySet, columns: ExportColumns, name: str, extension: str
) -> StreamingHttpResponse:
    row_count = queryset.count()
    if extension == "xlsx":
        check_xlsx_size(row_count, len(columns))
    stream_table, content_type = FORMATS[extension]
    chunks = stream_table(read_table(queryset, columns))
    file_name = f"{slugify(name)}-{timezone.localdate()}.{extension}"
    return StreamingHttpResponse(
        ExportStream(chunks, is_large=row_count > BATCH_ROW_COUNT),
        content_type=content_type,
        headers={"Content-Disposition": content_disposition_header(True, file_name)},
    )


class ExportMixin(ModelAdmin):
    """Exports the filtered list, or the selected rows, as CSV or XLSX.

    `export_columns` pairs each header with a function of the row. Override `get_export_columns`
    when the columns depend on the rows.
    """

    export_columns: ExportColumns = []
    actions: list[Any] = ["export_selected_xlsx", "export_selected_csv"]
    is_exportable = True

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

    def export_list(self, request: HttpRequest, extension: str) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        try:
            queryset = self.get_changelist_instance(request).queryset
        except IncorrectLookupParameters as error:
            raise Http404 from error
        return self.export_rows(request, queryset, extension)

    @admin.action(description="Export selected for Excel", permissions=["view"])
    def export_selected_xlsx(
        self, request: HttpRequest, queryset: QuerySet
    ) -> StreamingHttpResponse:
        return self.export_rows(request, queryset, "xlsx")

    @admin.action(description="Export selected as CSV", permissions=["view"])
    def export_selected_csv(
        self, request: HttpRequest, queryset: QuerySet
    ) -> StreamingHttpResponse:
        return self.export_rows(request, queryset, "csv")

    def export_rows(
        self, request: HttpRequest, queryset: QuerySet, extension: str
    ) -> StreamingHttpResponse:
        columns = self.get_export_columns(request, queryset)
        name = str(self.opts.verbose_name_plural)
        return build_export_response(queryset, columns, name, extension)
