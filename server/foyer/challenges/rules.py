"""Pure challenge rules, shared by the write path and the permitted actions in responses."""

from datetime import date
from typing import Literal

from foyer.challenges.models import Challenge, ChallengeMetric

ChallengeAction = Literal["join", "leave", "log", "sync", "disable_sync"]

# The last day's total is known only after that day, so entries stay open for a while.
GRACE_PERIOD_DAYS = 7
MAX_DAILY_VALUES: dict[str, int] = {
    ChallengeMetric.STEPS: 200_000,
    ChallengeMetric.DISTANCE: 500_000,
    ChallengeMetric.ACTIVE_MINUTES: 1440,
    ChallengeMetric.CUSTOM: 1_000_000,
}


def is_finished(challenge: Challenge, today: date) -> bool:
    return challenge.ends_on < today


def is_closed(challenge: Challenge, today: date) -> bool:
    return (today - challenge.ends_on).days > GRACE_PERIOD_DAYS


def accepts_manual_entries(challenge: Challenge, is_sync_enabled: bool) -> bool:
    """`is_sync_enabled` can be true in a custom challenge, whose metric was changed later."""
    return challenge.metric == ChallengeMetric.CUSTOM or not is_sync_enabled


def list_permitted_actions(
    challenge: Challenge, today: date, is_joined: bool, is_sync_enabled: bool
) -> list[ChallengeAction]:
    if not is_joined:
        return [] if is_finished(challenge, today) else ["join"]
    if is_closed(challenge, today):
        return ["leave"]
    actions: list[ChallengeAction] = ["leave"]
    if challenge.metric != ChallengeMetric.CUSTOM:
        actions.append("sync")
    actions.append("log" if accepts_manual_entries(challenge, is_sync_enabled) else "disable_sync")
    return actions
