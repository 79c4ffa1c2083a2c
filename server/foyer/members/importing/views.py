from typing import Any
from uuid import UUID

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.response import TemplateResponse
from unfold.admin import ModelAdmin

from foyer.members.admin_forms import MemberListUploadForm
from foyer.members.importing.services import (
    ImportPlan,
    apply_import,
    plan_import,
    store_member_import,
)
from foyer.members.importing.tables import ImportFileError
from foyer.members.models import MemberImport

PREVIEW_ENTRY_COUNT = 20
PREVIEW_ERROR_COUNT = 500


def render_step(
    request: HttpRequest, model_admin: ModelAdmin, template_name: str, **context: Any
) -> TemplateResponse:
    site_context = model_admin.admin_site.each_context(request)
    return TemplateResponse(
        request, template_name, {**site_context, "title": "Import members", **context}
    )


def upload_member_list(request: HttpRequest, model_admin: ModelAdmin) -> HttpResponse:
    form = MemberListUploadForm()
    if request.method == "POST":
        form = MemberListUploadForm(request.POST, request.FILES)
    if not form.is_valid():
        return render_step(request, model_admin, "members/import_upload.html", form=form)
    member_import = store_member_import(form.cleaned_data["file"])
    return redirect("admin:member_import_preview", member_import.id)


def build_preview_context(plan: ImportPlan) -> dict[str, Any]:
    # Names with non-ASCII letters are preferred, because they reveal an incorrect encoding.
    entries = sorted(plan.new_entries, key=lambda entry: entry.name.isascii())
    return {
        "plan": plan,
        "entries": sorted(entries[:PREVIEW_ENTRY_COUNT]),
        "row_errors": plan.errors[:PREVIEW_ERROR_COUNT],
    }


def preview_member_list(request: HttpRequest, model_admin: ModelAdmin, id: UUID) -> HttpResponse:
    """GET previews and POST imports. The query string holds the administrator's choices."""
    member_import = MemberImport.objects.filter(id=id).first()
    if member_import is None:
        messages.info(request, "That file has already been imported, or has expired.")
        return redirect("admin:tenants_membership_changelist")
    options = {name: request.GET.get(name, "") for name in request.GET}
    try:
        if request.method != "POST":
            context = build_preview_context(plan_import(member_import, options))
            return render_step(request, model_admin, "members/import_preview.html", **context)
        count = apply_import(member_import, options)
    except ImportFileError as error:
        return render_step(
            request, model_admin, "members/import_error.html", file_error=error, options=options
        )
    messages.success(
        request, f"Added {count:,} member{pluralize(count)}. Invitations are on their way."
    )
    return redirect("admin:tenants_membership_changelist")
