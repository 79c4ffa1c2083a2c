"""What defines a kind of notification. Each domain's notifications.py holds its definitions."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from enum import Flag, StrEnum, auto
from typing import Generic, NamedTuple, TypeVar

import msgspec

from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE, Module, TargetType


class PreferenceGroup(StrEnum):
    PLANS = "plans"
    REQUESTS = "requests"
    VISITORS = "visitors"
    CONTENT = "content"


class RecipientRule(Flag):
    """Who is notified on behalf of a member whom a notification concerns."""

    MEMBER = auto()
    GUARDIANS = auto()
    BOTH = MEMBER | GUARDIANS


class Parameters(msgspec.Struct, frozen=True, omit_defaults=True):
    """The facts of a message. They are stored, so a field that is added needs a default."""


class Message(NamedTuple):
    title: str
    body: str


ParametersT = TypeVar("ParametersT", bound=Parameters)


@dataclass(frozen=True, kw_only=True)
class NotificationKind(Generic[ParametersT]):
    # Stored in rows and sent to the app.
    name: str
    target_type: TargetType
    group: PreferenceGroup
    parameters_type: type[ParametersT]
    # Runs with the reader's language active, and runs no query.
    render: Callable[[ParametersT, Formatter], Message]
    # An urgent notification is sent first, also in quiet hours, and has an e-mail fallback.
    is_urgent: bool = False
    # It goes by e-mail to a member whom no push reaches, although it is not urgent.
    has_email_fallback: bool = False
    # The bell offers the replies to its event or meeting.
    is_answerable: bool = False
    # How long a failed push or e-mail is retried.
    expiry: timedelta = timedelta(days=3)
    recipient_rule: RecipientRule = RecipientRule.BOTH
    # A cancellation keeps its text, and is delivered, even if its target is deleted or hidden.
    is_cancellation: bool = False
    # The push also starts a closed app, because a local reminder may be stale.
    invalidates_reminders: bool = False
    # The app registers these categories, which add action buttons.
    ios_category: str = ""

    @property
    def module(self) -> Module | None:
        return MODULE_BY_TARGET_TYPE[self.target_type]


def join_details(*details: str) -> str:
    return " · ".join(filter(None, details))
