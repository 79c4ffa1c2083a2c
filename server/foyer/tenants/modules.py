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


class TargetType(models.TextChoices):
    """What a notification, live update or search result refers to."""

    EVENT = "event"
    MEETING = "meeting"
    TASK = "task"
    BOOKING = "booking"
    RESOURCE = "resource"
    POST = "post"
    ARTICLE = "article"
    FILE = "file"
    FORM = "form"
    SUBMISSION = "submission"
    ASSET = "asset"
    VISIT = "visit"
    SITE = "site"
    CHALLENGE = "challenge"
    FEEDBACK = "feedback"


# None is for what cannot be switched off.
MODULE_BY_TARGET_TYPE: dict[TargetType, Module | None] = {
    TargetType.EVENT: Module.EVENTS,
    TargetType.MEETING: Module.MEETINGS,
    TargetType.TASK: Module.TASKS,
    TargetType.BOOKING: Module.BOOKINGS,
    TargetType.RESOURCE: Module.BOOKINGS,
    TargetType.POST: Module.NEWS,
    TargetType.ARTICLE: Module.KNOWLEDGE,
    TargetType.FILE: Module.FILES,
    TargetType.FORM: Module.FORMS,
    TargetType.SUBMISSION: Module.FORMS,
    TargetType.ASSET: Module.ASSETS,
    TargetType.VISIT: Module.VISITS,
    TargetType.SITE: Module.LOCATIONS,
    TargetType.CHALLENGE: Module.CHALLENGES,
    TargetType.FEEDBACK: None,
}


def list_module_keys() -> list[str]:
    return list(Module.values)
