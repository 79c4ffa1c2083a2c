"""Includes the urls.py of each installed Foyer app, as admin.py and jobs.py are found."""

from importlib import import_module
from importlib.util import find_spec

from django.apps import apps

# A flat list resolves faster than an include() per app.
urlpatterns = [
    pattern
    for app in apps.get_app_configs()
    if app.name.startswith("foyer.") and find_spec(f"{app.name}.urls")
    for pattern in import_module(f"{app.name}.urls").urlpatterns
]

handler404 = "foyer.tenants.error_pages.render_not_found"
handler500 = "foyer.tenants.error_pages.render_server_error"
