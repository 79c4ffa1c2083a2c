"""What a member can be reminded of. Each domain's reminders.py defines its PlanType."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import DateTimeField, Expression, F, Q, Value

from foyer.notifications.kinds import NotificationKind, Parameters, RecipientRule
from foyer.reminders.offsets import resolve_offset
from foyer.tenants.models import TenantModel
from foyer.tenants.modules import TargetType


class Commitment(NamedTuple):
    """One person's reply, claim, booking or task."""

    target_id: UUID
    membership_id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime | None
    committed_at: datetime
    site_name: str | None
    address: str
    duty_title: str
    is_waitlisted: bool


class CommitmentColumns(NamedTuple):
    """Where a table holds each field of Commitment."""

    target_id: str
    title: str
    starts_at: str
    committed_at: str
    membership_id: str = "membership_id"
    ends_at: str | Expression = Value(None, DateTimeField())
    site_name: str | Expression = Value("")
    address: str | Expression = Value("")
    duty_title: str | Expression = Value("")
    is_waitlisted: Expression = Value(False)


class CommitmentSource(NamedTuple):
    model: type[TenantModel]
    # Selects the rows that are commitments. It must need no tenant scope.
    condition: Q
    columns: CommitmentColumns


class Plan(NamedTuple):
    """A target as the person reminded sees it: once, with the commitments of their family."""

    target_type: TargetType
    # Earliest first. Waitlisted ones are included only if there is no other.
    commitments: list[Commitment]
    offset_min: int | None

    @property
    def duty_titles(self) -> list[str]:
        return sorted({commitment.duty_title for commitment in self.commitments} - {""})


@dataclass(frozen=True, kw_only=True)
class PlanType:
    # Its recipient rule decides whether guardians are reminded.
    kind: NotificationKind[Any]
    target_model: type[TenantModel]
    target_start_field: str = "starts_at"
    sources: list[CommitmentSource]
    # Takes a row of `target_model`.
    build_parameters: Callable[[Any, Plan], Parameters]

    @property
    def reminds_guardians(self) -> bool:
        return RecipientRule.GUARDIANS in self.kind.recipient_rule


def build_audience_condition(relation: str) -> Q:
    """Match the rows whose `membership` is in the audience of `relation`."""
    return Q((f"{relation}__audience_group_ids__shared_with", F("membership__group_ids")))


def build_plan(
    plan_type: PlanType,
    commitments: list[Commitment],
    stored_offset_min: int | None,
    default_offset_min: int | None,
) -> Plan:
    confirmed = [commitment for commitment in commitments if not commitment.is_waitlisted]
    commitments = sorted(confirmed or commitments, key=lambda commitment: commitment.committed_at)
    lead_time = commitments[0].starts_at - commitments[0].committed_at
    offset_min = resolve_offset(stored_offset_min, default_offset_min, lead_time)
    return Plan(plan_type.kind.target_type, commitments, offset_min)
