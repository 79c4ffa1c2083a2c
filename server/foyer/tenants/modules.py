from django.db import models


class Module(models.TextChoices):
    EVENTS = "events"
    MEETINGS = "meetings"
    TASKS = "tasks"
    BOOKINGS = "bookings"
    NEWS = "news"
    KNOWLEDGE = "knowledge", "Knowledge base"
    FILES = "files"
    FORMS = "forms"
    ASSETS = "assets"
    VISITS = "visits", "Visitors"
    LOCATIONS = "locations"
    CHALLENGES = "challenges", "Competitions"


def list_module_keys() -> list[str]:
    return list(Module.values)
