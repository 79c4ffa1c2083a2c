from django.apps import AppConfig


class DeliveryConfig(AppConfig):
    name = "foyer.delivery"

    def ready(self) -> None:
        # Lower layers enqueue these jobs by name, and only a registered job can run inline.
        from foyer.delivery import jobs  # noqa: F401
