"""The public pages that app stores require: the privacy policy, and deletion without the app."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.debug import sensitive_post_parameters

from foyer.accounts.models import User
from foyer.authentication.clients import get_client_key, get_page_token
from foyer.authentication.codes import consume_code, send_code
from foyer.authentication.models import CodePurpose
from foyer.console.errors import SERVICE_ERRORS, convert_service_error
from foyer.privacy import queries, services
from foyer.privacy.dependants import services as dependant_services
from foyer.privacy.page_forms import ChoiceForm, CodeForm, EmailForm, issue_page_token
from foyer.tenants.branding import render_public_page
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant


class PolicyPage(View):
    def get(self, request: HttpRequest) -> HttpResponse:
        context = {
            "operator_name": settings.OPERATOR_NAME,
            "operator_email": settings.OPERATOR_EMAIL,
        }
        return render_public_page(request, "privacy/policy.html", context)


def apply_choice(user: User, values: dict[str, Any]) -> None:
    """Act on the pressed button in the `values` of a ChoiceForm."""
    if values["cancelled_id"]:
        services.cancel_deletion(user, values["cancelled_id"])
    elif values["tenant_id"] or values["is_whole_account"]:
        services.request_deletion(user, values["tenant_id"])
    elif dependant_id := values["dependant_id"] or values["cancelled_dependant_id"]:
        guardian = dependant_services.get_guardian(user, dependant_id)
        with activate_tenant(guardian.tenant_id):
            if values["dependant_id"]:
                dependant_services.request_deletion(guardian, dependant_id)
            else:
                dependant_services.cancel_deletion(guardian, dependant_id)


@method_decorator(sensitive_post_parameters(), name="dispatch")
class DeletionPage(View):
    """Each step carries its state in hidden fields, so the page needs no session."""

    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_step("email", form=EmailForm())

    def post(self, request: HttpRequest) -> HttpResponse:
        if "token" in request.POST:
            return self.submit_choice(ChoiceForm(request.POST))
        if "code_id" in request.POST:
            return self.submit_code(CodeForm(request.POST))
        return self.submit_email(EmailForm(request.POST))

    def submit_email(self, form: EmailForm) -> HttpResponse:
        if not form.is_valid():
            return self.render_step("email", form=form)
        email = form.cleaned_data["email"]
        try:
            code_id = send_code(
                CodePurpose.DELETION,
                email,
                get_client_key(self.request),
                page_token=get_page_token(self.request),
            )
        except SERVICE_ERRORS as error:
            form.add_error("email", convert_service_error(error).messages)
            return self.render_step("email", form=form)
        return self.render_step("code", form=CodeForm(initial={"email": email, "code_id": code_id}))

    def submit_code(self, form: CodeForm) -> HttpResponse:
        if not form.is_valid():
            return self.render_step("code", form=form)
        values = form.cleaned_data
        try:
            email = consume_code(CodePurpose.DELETION, values["code_id"], values["code"]).email
        except SERVICE_ERRORS as error:
            form.add_error("code", convert_service_error(error).messages)
            return self.render_step("code", form=form)
        user = User.objects.filter(email=email).first()
        return self.render_options(user) if user else self.render_step("no_account", email=email)

    def submit_choice(self, form: ChoiceForm) -> HttpResponse:
        if not form.is_valid():
            return self.render_step("email", form=EmailForm(), has_expired=True)
        values = form.cleaned_data
        user = values["token"]
        try:
            apply_choice(user, values)
        except SERVICE_ERRORS as error:
            return self.render_options(user, error_message=convert_service_error(error).messages[0])
        is_cancelled = bool(values["cancelled_id"] or values["cancelled_dependant_id"])
        return self.render_options(user, is_cancelled=is_cancelled)

    def render_options(self, user: User, **context: Any) -> HttpResponse:
        deletions = queries.list_pending_requests(user)
        requested_tenant_ids = {deletion.tenant_id for deletion in deletions}
        return self.render_step(
            "options",
            token=issue_page_token(user),
            email=user.email,
            deletions=deletions,
            dependants=list(dependant_services.load_guardian_by_dependant(user)),
            is_account_requested=None in requested_tenant_ids,
            offered_tenants=[
                membership.tenant
                for membership in list_user_memberships(user)
                if membership.tenant_id not in requested_tenant_ids
            ],
            **context,
        )

    def render_step(self, step_name: str, **context: Any) -> HttpResponse:
        return render_public_page(self.request, f"privacy/deletion_{step_name}.html", context)
