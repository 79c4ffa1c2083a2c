from importlib import import_module

from django.apps import AppConfig


class CoreConfig(AppConfig):
    name = "foyer.core"

    def ready(self) -> None:
        # Importing these registers their lookups and drf-spectacular extensions.
        import_module("foyer.core.lookups")
        import_module("foyer.core.openapi")
