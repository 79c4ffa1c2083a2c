from foyer.agenda.responses import AgendaEntry
from foyer.core.responses import ApiStruct


class BadgeCounts(ApiStruct):
    """Unread posts, unanswered events and meetings, and today's expected visitors, up to 100."""

    news: int
    events: int
    meetings: int
    visits: int


class HomeResponse(ApiStruct):
    """`entries` is the start of the agenda: open entries already due, then the next few."""

    entries: list[AgendaEntry]
    unread_notification_count: int
    badge_counts: BadgeCounts
