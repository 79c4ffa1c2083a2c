"""Sign-in by an e-mailed code, and the organisation switch."""

from typing import Any
from uuid import UUID

from django.contrib import admin, auth
from django.contrib.auth.views import RedirectURLMixin
from django.core.exceptions import PermissionDenied
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.urls import reverse
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_POST
from django.views.generic import FormView

from foyer.authentication.clients import get_client_key, get_page_token
from foyer.authentication.codes import send_code
from foyer.authentication.models import CodePurpose
from foyer.authentication.services import verify_sign_in
from foyer.console.access import get_access, load_access
from foyer.console.admin_forms import CodeForm, EmailForm
from foyer.console.errors import SERVICE_ERRORS, convert_service_error
from foyer.console.invitations import list_administrator_invitations
from foyer.console.middleware import select_tenant
from foyer.tenants.models import Membership

SIGN_IN_SESSION_KEY = "sign_in"
NOT_ORGANISER_MESSAGE = (
    "This address isn’t an administrator or a group leader. Members sign in with the app."
)


@method_decorator([sensitive_post_parameters(), never_cache], name="dispatch")
class SignInStepView(RedirectURLMixin, FormView):
    template_name = "console/sign_in.html"
    next_page = "admin:index"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        site_context = admin.site.each_context(self.request)
        return super().get_context_data(**site_context, title="Sign in", **kwargs)

    def form_valid(self, form: Any) -> HttpResponse:
        try:
            return self.submit_step(**form.cleaned_data)
        except SERVICE_ERRORS as error:
            form.add_error(None, convert_service_error(error).messages)
            return self.form_invalid(form)

    def submit_step(self, *args: Any, **kwargs: Any) -> HttpResponse:
        raise NotImplementedError


class EmailView(SignInStepView):
    form_class = EmailForm

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if get_access(request).is_allowed:
            return redirect(self.get_success_url())
        return super().get(request, *args, **kwargs)

    def submit_step(self, email: str) -> HttpResponse:
        sign_in_id = send_code(
            CodePurpose.SIGN_IN,
            email,
            get_client_key(self.request),
            page_token=get_page_token(self.request),
        )
        self.request.session[SIGN_IN_SESSION_KEY] = {"id": str(sign_in_id), "email": email}
        return redirect(reverse("admin:login_code", query={"next": self.get_success_url()}))


class CodeView(SignInStepView):
    form_class = CodeForm

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if SIGN_IN_SESSION_KEY not in request.session:
            return redirect("admin:login")
        self.sign_in = request.session[SIGN_IN_SESSION_KEY]
        return super().dispatch(request, *args, **kwargs)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(email=self.sign_in["email"], **kwargs)

    def submit_step(self, code: str) -> HttpResponse:
        # Accepting an administrator's invitation grants access, so a refused sign-in accepts none.
        user = verify_sign_in(UUID(self.sign_in["id"]), code, [Membership.Role.ADMIN])
        has_invitations = list_administrator_invitations(user).exists()
        if not has_invitations and not load_access(user).is_allowed:
            raise PermissionDenied(NOT_ORGANISER_MESSAGE)
        del self.request.session[SIGN_IN_SESSION_KEY]
        auth.login(self.request, user)
        return redirect("console_invitations" if has_invitations else self.get_success_url())


@require_POST
def switch_tenant(request: HttpRequest) -> HttpResponse:
    tenant_id = request.POST.get("tenant_id", "")
    if tenant_id not in {str(row.tenant_id) for row in get_access(request).memberships}:
        raise Http404
    select_tenant(request, tenant_id)
    return redirect("admin:index")
