from django.db import models

from foyer.tenants.modules import Module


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
    ASSET = "asset"
    VISIT = "visit"
    SITE = "site"
    CHALLENGE = "challenge"


MODULE_BY_TARGET_TYPE = {
    TargetType.EVENT: Module.EVENTS,
    TargetType.MEETING: Module.MEETINGS,
    TargetType.TASK: Module.TASKS,
    TargetType.BOOKING: Module.BOOKINGS,
    TargetType.RESOURCE: Module.BOOKINGS,
    TargetType.POST: Module.NEWS,
    TargetType.ARTICLE: Module.KNOWLEDGE,
    TargetType.FILE: Module.FILES,
    TargetType.FORM: Module.FORMS,
    TargetType.ASSET: Module.ASSETS,
    TargetType.VISIT: Module.VISITS,
    TargetType.SITE: Module.LOCATIONS,
    TargetType.CHALLENGE: Module.CHALLENGES,
}


class NotificationKind(models.TextChoices):
    EVENT_PUBLISHED = "event_published"
    EVENT_PROMOTED = "event_promoted"
    EVENT_MOVED = "event_moved"
    EVENT_CANCELLED = "event_cancelled"
    EVENT_REMINDER = "event_reminder"
    MEETING_PUBLISHED = "meeting_published"
    MEETING_MOVED = "meeting_moved"
    MEETING_CANCELLED = "meeting_cancelled"
    TASK_ASSIGNED = "task_assigned"
    BOOKING_CANCELLED = "booking_cancelled"
    POST_PUBLISHED = "post_published"
    ARTICLE_PUBLISHED = "article_published"
    FILE_PUBLISHED = "file_published"
    FORM_PUBLISHED = "form_published"
    ASSET_ASSIGNED = "asset_assigned"
    ASSET_DUE = "asset_due"
    VISIT_ARRIVED = "visit_arrived"
    CHALLENGE_PUBLISHED = "challenge_published"

    @property
    def target_type(self) -> TargetType:
        """Every value has the form <target type>_<occurrence>."""
        return TargetType(self.value.partition("_")[0])

    @property
    def module(self) -> Module:
        return MODULE_BY_TARGET_TYPE[self.target_type]


# These go by e-mail to a member whom no push reaches.
TIME_CRITICAL_KINDS = frozenset(
    {
        NotificationKind.EVENT_PROMOTED,
        NotificationKind.EVENT_MOVED,
        NotificationKind.EVENT_CANCELLED,
        NotificationKind.EVENT_REMINDER,
        NotificationKind.VISIT_ARRIVED,
    }
)
CANCELLATION_KINDS = frozenset(
    {
        NotificationKind.EVENT_CANCELLED,
        NotificationKind.MEETING_CANCELLED,
        NotificationKind.BOOKING_CANCELLED,
    }
)
# These are visible to one member. Visibility of the other types depends only on groups.
PERSONAL_TARGET_TYPES = frozenset(
    {TargetType.TASK, TargetType.BOOKING, TargetType.ASSET, TargetType.VISIT}
)
