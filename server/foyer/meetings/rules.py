"""Pure meeting rules, shared by queries, responses and the write path."""

from datetime import datetime, timedelta

# How long a meeting without `ends_at` counts as in progress.
DEFAULT_MEETING_DURATION = timedelta(hours=2)


def get_effective_end(starts_at: datetime, ends_at: datetime | None) -> datetime:
    return ends_at or starts_at + DEFAULT_MEETING_DURATION


def is_reply_open(starts_at: datetime, cancelled_at: datetime | None, now: datetime) -> bool:
    return cancelled_at is None and now < starts_at
