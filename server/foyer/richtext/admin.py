from typing import Any

from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.urls import URLPattern, path, reverse
from django.views.decorators.http import require_POST
from js_asset import Media

from foyer.console.base import TenantModelAdmin
from foyer.core.storage_access import StorageError
from foyer.richtext.admin_forms import ImageUploadForm, RichTextField, RichTextWidget
from foyer.storage.signed_images import build_signed_image_url, store_image


class RichTextAdmin(TenantModelAdmin):
    """Edits a RichTextModel's body in the editor, and receives the editor's images."""

    search_fields = ["title"]

    @property
    def upload_url_name(self) -> str:
        return f"{self.opts.app_label}_{self.opts.model_name}_upload_image"

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.upload_image))
        return [path("images/", view, name=self.upload_url_name), *super().get_urls()]

    def get_queryset(self, request: HttpRequest) -> QuerySet:
        return super().get_queryset(request).defer("title_vector", "full_vector")

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name != "body_html":
            return super().formfield_for_dbfield(db_field, request, **kwargs)
        widget = RichTextWidget(reverse(f"admin:{self.upload_url_name}"))
        return db_field.formfield(form_class=RichTextField, widget=widget)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        # The editor's import map is an inline script, so it needs the policy's nonce.
        nonce = request.csp_nonce  # type: ignore[attr-defined]
        context["media"] = Media.from_media(context["media"], nonce=nonce)
        return super().render_change_form(request, context, *args, **kwargs)

    def upload_image(self, request: HttpRequest) -> JsonResponse:
        if not self.has_change_permission(request):
            raise PermissionDenied
        form = ImageUploadForm(files=request.FILES)
        if not form.is_valid():
            return JsonResponse({"detail": form.errors["file"][0]}, status=400)
        try:
            image = store_image(form.cleaned_data["file"])
        except StorageError as error:
            return JsonResponse({"detail": error.detail}, status=error.status_code)
        url = build_signed_image_url(image.id)
        return JsonResponse({"url": url, "width": image.width, "height": image.height}, status=201)
