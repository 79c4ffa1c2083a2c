from importlib import import_module

from django.apps import AppConfig


class CoreConfig(AppConfig):
    name = "foyer.core"

    def ready(self) -> None:
        # drf-spectacular discovers an extension when its module is imported.
        import_module("foyer.core.openapi")
