from typing import Any

from django.conf import settings
from django.core.exceptions import ValidationError
from django.views.generic import TemplateView

from foyer.members.branding import build_branding_context
from foyer.tenants.models import Tenant


class InviteView(TemplateView):
    """The page behind an invitation's link. Its script reads the code from the URL fragment."""

    template_name = "members/invite.html"

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        try:
            tenant = Tenant.objects.get(id=self.request.GET.get("organisation", ""))
        except (Tenant.DoesNotExist, ValidationError):
            tenant = Tenant(name="Foyer")
        return {**build_branding_context(tenant), "app_url": f"{settings.APP_URL_SCHEME}://sign-in"}
