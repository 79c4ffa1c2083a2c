from ipaddress import IPv6Address, IPv6Network

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(request: HttpRequest | Request) -> str:
    """Return the client's IP address, or for IPv6 the network that one subscriber controls."""
    client_address = BaseThrottle().get_ident(request)  # type: ignore[arg-type]
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_page_token(request: HttpRequest) -> str:
    """Django masks the CSRF token anew for each rendered page, so the token identifies the page.

    A script sends its token in a header, and has no page.
    """
    return request.POST.get("csrfmiddlewaretoken", "")
