from typing import Any
from uuid import UUID

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse
from unfold.admin import ModelAdmin

from foyer.members.admin_forms import MemberListUploadForm
from foyer.members.importing.presentation import build_preview_context, describe_result
from foyer.members.importing.services import (
    ImportPreview,
    UnconfirmedImportError,
    apply_import,
    preview_import,
    store_member_import,
)
from foyer.members.importing.tables import AmbiguousFileError, ImportFileError, Options
from foyer.members.models import MemberImport

UNCONFIRMED_MESSAGE = (
    "Nothing has been imported yet, because your choices or the member list changed after the "
    "last preview. Check this one and confirm again."
)


def render_step(
    request: HttpRequest, model_admin: ModelAdmin, template_name: str, **context: Any
) -> TemplateResponse:
    site_context = model_admin.admin_site.each_context(request)
    back_url = reverse("admin:tenants_membership_changelist")
    page_context = {"eyebrow": "Import members", "back_url": back_url}
    return TemplateResponse(request, template_name, site_context | page_context | context)


def upload_member_list(request: HttpRequest, model_admin: ModelAdmin) -> HttpResponse:
    form = MemberListUploadForm()
    if request.method == "POST":
        form = MemberListUploadForm(request.POST, request.FILES)
    if not form.is_valid():
        return render_step(
            request, model_admin, "members/import_upload.html", title="Choose your list", form=form
        )
    member_import = store_member_import(form.cleaned_data["file"])
    return redirect("admin:member_import_preview", member_import.id)


def render_preview(
    request: HttpRequest, model_admin: ModelAdmin, preview: ImportPreview, options: Options
) -> TemplateResponse:
    context = build_preview_context(preview, options)
    return render_step(
        request, model_admin, "members/import_preview.html", title="Check your list", **context
    )


def render_file_error(
    request: HttpRequest, model_admin: ModelAdmin, error: ImportFileError
) -> TemplateResponse:
    is_question = isinstance(error, AmbiguousFileError)
    title = "One question about this file" if is_question else "This file can’t be imported"
    context = {"title": title, "file_error": error, "options": request.GET}
    return render_step(request, model_admin, "members/import_error.html", **context)


def preview_member_list(request: HttpRequest, model_admin: ModelAdmin, id: UUID) -> HttpResponse:
    """A POST imports, unless it has `refresh`. The query string holds the encoding and sheet."""
    member_import = MemberImport.objects.filter(id=id).first()
    if member_import is None:
        messages.info(request, "That file has already been imported, or has expired.")
        return redirect("admin:tenants_membership_changelist")
    options = {name: data.get(name, "") for data in (request.GET, request.POST) for name in data}
    try:
        if request.method != "POST" or "refresh" in options:
            preview = preview_import(member_import, options)
            return render_preview(request, model_admin, preview, options)
        plan = apply_import(member_import, options)
    except ImportFileError as error:
        return render_file_error(request, model_admin, error)
    except UnconfirmedImportError as error:
        messages.warning(request, UNCONFIRMED_MESSAGE)
        return render_preview(request, model_admin, error.preview, options)
    messages.success(request, describe_result(plan, options))
    return redirect("admin:tenants_membership_changelist")
