"""Pages that need no sign-in. A GET changes nothing, because mail scanners open every link."""

from typing import Any, ClassVar
from urllib.parse import urlencode

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.utils.decorators import method_decorator
from django.views import View
from django.views.decorators.csrf import csrf_exempt

from foyer.accounts.queries import get_latest_client_locale
from foyer.core.locales import read_client_locale
from foyer.delivery.email.links import SignedRoute, authenticate_link
from foyer.delivery.serializers import ItemLinkSerializer
from foyer.notifications.queries import is_unsubscribed
from foyer.notifications.services import set_preferences
from foyer.tenants.branding import render_public_page
from foyer.tenants.error_pages import render_invalid_link
from foyer.tenants.formatting import activate_locale


# The credential is the token and no cookie, so there is no request to forge.
@method_decorator(csrf_exempt, name="dispatch")
class SignedLinkPage(View):
    """Calls its handlers with the link's signed values, in its recipient's tenant and language.

    A recipient who has never used the app gets the browser's language.
    """

    route_name: ClassVar[SignedRoute]

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            with authenticate_link(self.route_name, kwargs["token"]) as (recipient, values):
                self.recipient = recipient
                client_locale = get_latest_client_locale(recipient.get_user())
                if not any(client_locale):
                    client_locale = read_client_locale(request)
                with activate_locale(client_locale, recipient.tenant) as self.formatter:
                    return super().dispatch(request, *values)
        except Http404:
            return render_invalid_link(request)

    def render_page(self, template_name: str, **context: Any) -> HttpResponse:
        return render_public_page(self.request, template_name, context, self.recipient.tenant)


class UnsubscribePage(SignedLinkPage):
    route_name = "unsubscribe"

    def get(self, request: HttpRequest, kind: str) -> HttpResponse:
        state = "unsubscribed" if is_unsubscribed(self.recipient.id, kind) else "subscribed"
        return self.render_page("delivery/unsubscribe.html", state=state)

    def post(self, request: HttpRequest, kind: str) -> HttpResponse:
        """Also answers a mail provider's one-click request, which RFC 8058 forbids to redirect."""
        is_enabled = "resubscribe" in request.POST
        set_preferences(self.recipient, [kind], is_enabled, is_email_only=True)
        state = "resubscribed" if is_enabled else "unsubscribed"
        return self.render_page("delivery/unsubscribe.html", state=state)


class OpenItemPage(View):
    """Shows nothing of the item, so its link needs no signature."""

    def get(self, request: HttpRequest) -> HttpResponse:
        link = ItemLinkSerializer(data=request.GET)
        if not link.is_valid():
            return render_invalid_link(request)
        tenant = link.validated_data.pop("organisation")
        app_url = f"{settings.APP_URL_SCHEME}://notifications?{urlencode(link.validated_data)}"
        with activate_locale(read_client_locale(request), tenant):
            context = {"app_url": app_url}
            return render_public_page(request, "delivery/open_item.html", context, tenant)
