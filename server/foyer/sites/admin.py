from uuid import UUID

from django.contrib import admin
from django.http import HttpRequest

from foyer.console.base import TenantModelAdmin
from foyer.core.writes import Values
from foyer.locations.models import Site
from foyer.sites import services
from foyer.sites.admin_forms import SiteForm
from foyer.tenants.models import Membership

COORDINATES_HELP = (
    "Directions lead to this point. In a maps app, right-click or long-press the entrance to see "
    "two numbers such as 51.4662, -0.9781. Paste them together into Latitude."
)


@admin.register(Site)
class SiteAdmin(TenantModelAdmin):
    # Events and meetings need sites also while the Locations module is off.
    module = None
    empty_list_hint = "Save the places where you meet, and choose them for events."
    form = SiteForm
    list_display = ["name", "address"]
    search_fields = ["name", "address"]
    ordering = ["name"]
    fieldsets = [
        (None, {"fields": ["name", "address"]}),
        ("Position", {"fields": [("lat", "lng")], "description": COORDINATES_HELP}),
    ]

    def create_row(self, actor: Membership, values: Values, options: Values) -> Site:
        return services.create_site(values)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_site(row_id, changes)

    def delete_model(self, request: HttpRequest, obj: Site) -> None:
        services.delete_site(obj.id)
