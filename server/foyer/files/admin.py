from typing import Any
from uuid import UUID

from django import forms
from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import filesizeformat
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from unfold.widgets import UnfoldAdminFileFieldWidget

from foyer.console.base import TenantModelAdmin
from foyer.console.forms import NotifyMembersForm
from foyer.files import queries, services
from foyer.files.models import FileItem, Folder
from foyer.files.responses import build_content_response
from foyer.storage.forms import MAX_FILE_MEGABYTES, BoundedFileField
from foyer.tenants.modules import Module

TOP_LEVEL_LABEL = "Top level"


class FolderTreeAdmin(TenantModelAdmin):
    """Names each choice of folder by its whole path."""

    module = Module.FILES
    empty_value_display = TOP_LEVEL_LABEL
    ordering = ["name", "id"]
    search_fields = ["name"]

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field = super().formfield_for_foreignkey(db_field, request, label="In folder", **kwargs)
        field.choices = [("", TOP_LEVEL_LABEL), *queries.list_folder_paths()]
        return field


@admin.register(Folder)
class FolderAdmin(FolderTreeAdmin):
    fields = ["name", "parent", "audience_group_ids"]
    list_display = ["name", "parent"]
    list_select_related = ["parent"]

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if db_field.name == "audience_group_ids":
            field.help_text += " A folder’s audience covers everything in it."
        return field

    def save_model(
        self, request: HttpRequest, obj: Folder, form: forms.ModelForm, change: bool
    ) -> None:
        services.save_folder(obj)

    def delete_model(self, request: HttpRequest, obj: Folder) -> None:
        services.delete_folder(obj)


class FileItemForm(NotifyMembersForm):
    content = BoundedFileField(
        label="File", help_text=f"Up to {MAX_FILE_MEGABYTES} MB.", widget=UnfoldAdminFileFieldWidget
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["name"].required = False
        self.fields["name"].help_text = "Leave this empty to use the file’s own name."
        if self.instance.storage_key:
            self.fields["content"].required = False
            self.fields["content"].label = "Replace with"


@admin.register(FileItem)
class FileItemAdmin(FolderTreeAdmin):
    form = FileItemForm
    fields = ["content", "name", "folder", "audience_group_ids", "notify_members"]
    list_display = ["name", "folder", "updated_at", "render_download_link"]
    list_select_related = ["folder"]

    @admin.display(description="Download", ordering="size_bytes")
    def render_download_link(self, file_item: FileItem) -> str:
        url = reverse("admin:files_fileitem_download", args=[file_item.id])
        size = filesizeformat(file_item.size_bytes)
        return format_html('<a class="text-link" href="{}">{}</a>', url, size)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_file)
        route = path("<uuid:object_id>/download/", view, name="files_fileitem_download")
        return [route, *super().get_urls()]

    def download_file(self, request: HttpRequest, object_id: UUID) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        return build_content_response(get_object_or_404(FileItem, id=object_id))

    def save_model(
        self, request: HttpRequest, obj: FileItem, form: FileItemForm, change: bool
    ) -> None:
        services.save_file_item(
            obj, form.cleaned_data["content"], should_notify=form.cleaned_data["notify_members"]
        )

    def delete_model(self, request: HttpRequest, obj: FileItem) -> None:
        services.delete_file_item(obj)
