from typing import Any
from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import filesizeformat
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html

from foyer.console.base import TenantModelAdmin
from foyer.console.filters import AudienceFilter
from foyer.console.lists import build_column
from foyer.core.writes import Values
from foyer.files import queries, services
from foyer.files.admin_forms import FileItemForm
from foyer.files.models import FileItem, Folder
from foyer.files.responses import build_content_response
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

TOP_LEVEL_LABEL = "Top level"
AUDIENCE_HELP = (
    "A folder’s audience covers everything in it. "
    "At the top level and with no group ticked, every member can see this."
)


class FolderTreeAdmin(TenantModelAdmin):
    """Names each choice of folder by its whole path."""

    module = Module.FILES
    empty_value_display = TOP_LEVEL_LABEL
    list_filter = [AudienceFilter]
    ordering = ["name", "id"]
    search_fields = ["name"]

    @admin.display(description="Audience")
    def format_audience(self, row: Any) -> str:
        folder_id = row.parent_id if isinstance(row, Folder) else row.folder_id
        if folder_id and not row.audience_group_ids:
            return "Same as its folder"
        return super().format_audience(row)

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if db_field.name == "audience_group_ids":
            field.help_text = AUDIENCE_HELP
        return field

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field = super().formfield_for_foreignkey(db_field, request, label="In folder", **kwargs)
        field.choices = [("", TOP_LEVEL_LABEL), *queries.list_folder_paths()]
        return field


@admin.register(Folder)
class FolderAdmin(FolderTreeAdmin):
    empty_list_hint = "Folders sort your files, and can limit who sees them."
    fields = ["name", "parent", "audience_group_ids"]
    list_display = ["name", build_column("parent", "In folder"), "format_audience"]
    list_select_related = ["parent"]

    def create_row(self, actor: Membership, values: Values, options: Values) -> Folder:
        return services.create_folder(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_folder(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: Folder) -> None:
        services.delete_folder(obj.id)


@admin.register(FileItem)
class FileItemAdmin(FolderTreeAdmin):
    empty_list_hint = "Share documents with everyone, or with some groups."
    form = FileItemForm
    fields = ["content", "name", "folder", "audience_group_ids", "notify_members"]
    list_display = [
        "name",
        "folder",
        "format_audience",
        build_column("updated_at", "Updated"),
        "render_download_link",
    ]
    list_select_related = ["folder"]
    readonly_fields = ["render_download_link"]

    def get_fields(self, request: HttpRequest, obj: FileItem | None = None) -> list[str]:
        return [*self.readonly_fields, *self.fields] if obj else self.fields

    @admin.display(description="Download", ordering="size_bytes")
    def render_download_link(self, file_item: FileItem) -> str:
        url = reverse("admin:files_fileitem_download", args=[file_item.id])
        size = filesizeformat(file_item.size_bytes)
        return format_html('<a class="console-link" href="{}">{}</a>', url, size)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_file)
        route = path("<uuid:object_id>/download/", view, name="files_fileitem_download")
        return [route, *super().get_urls()]

    def download_file(self, request: HttpRequest, object_id: UUID) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        return build_content_response(get_object_or_404(FileItem, id=object_id))

    def create_row(self, actor: Membership, values: Values, options: Values) -> FileItem:
        return services.create_file_item(
            values, content=options["content"], should_notify=options["notify_members"]
        )

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_file_item(
            row_id, changes, content=options["content"], should_notify=options["notify_members"]
        )

    def delete_model(self, request: HttpRequest, obj: FileItem) -> None:
        services.delete_file_item(obj.id)
