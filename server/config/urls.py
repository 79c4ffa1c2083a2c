"""Includes the urls.py of each installed Foyer app, as admin.py and jobs.py are found."""

from importlib.util import find_spec

from django.apps import apps
from django.urls import include, path

urlpatterns = [
    path("", include(f"{app.name}.urls"))
    for app in apps.get_app_configs()
    if app.name.startswith("foyer.") and find_spec(f"{app.name}.urls")
]

handler404 = "foyer.tenants.error_pages.render_not_found"
handler500 = "foyer.tenants.error_pages.render_server_error"
