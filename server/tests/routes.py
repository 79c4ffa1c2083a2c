"""Enumerates the API from the URL configuration, so guard tests cover every new route."""

import re
from dataclasses import dataclass
from uuid import uuid4

from django.urls import URLResolver, get_resolver

HTTP_METHODS = ("get", "post", "put", "patch", "delete")


@dataclass(frozen=True)
class Operation:
    method: str
    route: str
    view_class: type | None

    def __str__(self):
        return f"{self.method.upper()} /{self.route}"

    def send_request(self, client):
        path = re.sub(r"<uuid:\w+>", str(uuid4()), self.route)
        path = re.sub(r"<int:\w+>", "1", path)
        path = re.sub(r"<[\w:]+>", "2030-01-01", path)
        return getattr(client, self.method)(f"/{path}")


def list_operations(patterns=None, prefix=""):
    """Return every operation outside /admin, which has its own guard tests."""
    operations = []
    for pattern in get_resolver().url_patterns if patterns is None else patterns:
        route = prefix + str(pattern.pattern)
        if route.split("/")[0] == "admin":
            continue
        if isinstance(pattern, URLResolver):
            operations += list_operations(pattern.url_patterns, route)
            continue
        view_class = getattr(pattern.callback, "view_class", None)
        methods = [method for method in HTTP_METHODS if hasattr(view_class, method)] or ["get"]
        operations += [Operation(method, route, view_class) for method in methods]
    return operations
