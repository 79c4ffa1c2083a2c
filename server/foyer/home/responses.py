from foyer.agenda.responses import AgendaEntry, EventEntry, MeetingEntry
from foyer.core.responses import ApiStruct
from foyer.news.responses import PostSummaryResponse

ReplyEntry = EventEntry | MeetingEntry


class BadgeCounts(ApiStruct):
    """Unread posts, unanswered events and meetings, and today's expected visitors, up to 100."""

    news: int
    events: int
    meetings: int
    visits: int


class HomeResponse(ApiStruct):
    """`entries` is the start of the agenda: open entries already due, then the next few.

    `replyEntries` are the first events and meetings of the next 14 days that need a reply, and
    `omittedReplyCount` counts the others. A series counts once, and a full event does not count.
    `posts` are the latest ones.
    """

    entries: list[AgendaEntry]
    reply_entries: list[ReplyEntry]
    omitted_reply_count: int
    posts: list[PostSummaryResponse]
    unread_notification_count: int
    badge_counts: BadgeCounts
