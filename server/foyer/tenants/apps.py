from django.apps import AppConfig


class TenantsConfig(AppConfig):
    name = "foyer.tenants"
    verbose_name = "Organisation"
