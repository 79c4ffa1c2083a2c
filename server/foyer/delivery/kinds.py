"""Every kind of notification, collected from the domains."""

from datetime import datetime
from typing import Any

from foyer.assets import notifications as assets
from foyer.bookings import notifications as bookings
from foyer.challenges import notifications as challenges
from foyer.events import notifications as events
from foyer.files import notifications as files
from foyer.forms import notifications as forms
from foyer.knowledge import notifications as knowledge
from foyer.meetings import notifications as meetings
from foyer.news import notifications as news
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.models import Notification
from foyer.tasks import notifications as tasks
from foyer.visits import notifications as visits

# In the order of the app's notification settings.
DOMAINS = (
    events,
    meetings,
    tasks,
    bookings,
    news,
    knowledge,
    files,
    forms,
    assets,
    visits,
    challenges,
)

KINDS: dict[str, NotificationKind[Any]] = {
    value.name: value
    for domain in DOMAINS
    for value in vars(domain).values()
    if isinstance(value, NotificationKind)
}


def get_expiry_time(notification: Notification) -> datetime:
    return notification.sent_at + KINDS[notification.kind].expiry
