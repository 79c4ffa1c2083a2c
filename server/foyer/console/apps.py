from django.apps import apps
from django.contrib import admin
from django.contrib.admin import apps as admin_apps


class ConsoleAdminConfig(admin_apps.AdminConfig):
    """Replaces django.contrib.admin in INSTALLED_APPS, so `admin.register` uses ConsoleSite."""

    default = False
    default_site = "foyer.console.site.ConsoleSite"

    def ready(self) -> None:
        super().ready()
        # Django's permission groups are unused: access follows from Membership.role.
        admin.site.unregister(apps.get_model("auth", "Group"))
