"""Django's error views. A browser gets a public page, and any other client the API's body."""

from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils.translation import gettext as _

from foyer.core.exception_handling import NOT_FOUND_DETAIL
from foyer.core.locales import is_console_request
from foyer.tenants.branding import render_public_page

# In English, as the console is.
CONSOLE_CSRF_ADVICE = (
    "Since you opened that page, you have signed in again or switched organisation, or your "
    "browser blocks cookies. Go back to copy what you typed, then reload the page."
)


def is_html_preferred(request: HttpRequest) -> bool:
    return request.get_preferred_type(["application/json", "text/html"]) == "text/html"


def render_invalid_link(request: HttpRequest) -> HttpResponse:
    response = render_public_page(request, "public/invalid_link.html", {})
    response.status_code = 404
    return response


def render_error_page(
    request: HttpRequest, title: str, advice: str, status_code: int
) -> HttpResponse:
    context = {"title": title, "advice": advice, "is_console_page": is_console_request(request)}
    response = render_public_page(request, "public/error.html", context)
    response.status_code = status_code
    return response


def render_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_html_preferred(request):
        return render_invalid_link(request)
    return JsonResponse({"code": "not_found", "detail": NOT_FOUND_DETAIL}, status=404)


def render_server_error(request: HttpRequest) -> HttpResponse:
    detail = _("Something went wrong.")
    if is_html_preferred(request):
        return render_error_page(request, detail, _("Try again shortly."), 500)
    return JsonResponse({"code": "server_error", "detail": detail}, status=500)


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    if is_console_request(request):
        return render_error_page(request, "Nothing was saved", CONSOLE_CSRF_ADVICE, 403)
    advice = _("Allow cookies for this site, then open the page again.")
    return render_error_page(request, _("Nothing was changed"), advice, 403)
