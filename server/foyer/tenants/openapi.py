"""Describes the base views and their authentication to drf-spectacular."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes

from foyer.accounts.views import AccountView
from foyer.tenants.views import TenantView

BEARER_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class AccessTokenScheme(OpenApiAuthenticationExtension):
    target_class = "foyer.accounts.authentication.AccessTokenAuthentication"
    name = "accountToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, Any]:
        return BEARER_SCHEME


class MembershipScheme(OpenApiAuthenticationExtension):
    target_class = "foyer.tenants.authentication.MembershipAuthentication"
    name = ["memberToken", "tenantId"]

    def get_security_definition(self, auto_schema: AutoSchema) -> list[dict[str, Any]]:
        return [BEARER_SCHEME, {"type": "apiKey", "in": "header", "name": "X-Tenant-Id"}]


def list_undocumented_base_classes() -> list[type]:
    """Return the classes whose docstrings must not become operation descriptions."""
    return [AccountView, TenantView, *get_lib_doc_excludes()]
