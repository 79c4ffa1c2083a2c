"""Counts the statuses of many items' audiences, without reading every member once per item.

A member has the status of their record, so this does not suit posts or task assignments.
"""

from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, Q, QuerySet, Value, When

from foyer.organising.audiences.base import DONE, NOT_JOINED, PENDING, Audience
from foyer.tenants.models import Membership
from foyer.tenants.participation import build_owner_filter


def combine_queries(querysets: Sequence[QuerySet[Any, Any]]) -> QuerySet[Any, Any]:
    first, *others = querysets
    return first.union(*others, all=True)


def get_member_key(audience: Audience) -> str:
    """Return a key that is equal for audiences with the same members."""
    return f"{audience.is_personal} {sorted(audience.item.audience_group_ids)}"


def count_members(audiences: Sequence[Audience]) -> dict[UUID, Counter[str]]:
    """Return, by item id, the count of each status before anyone has answered."""
    audiences_by_key = {get_member_key(audience): audience for audience in audiences}
    querysets = [
        audience.list_eligible_members()
        .filter(audience.build_addressee_filter())
        .values_list(Value(key), audience.select_status())
        .annotate(Count("id"))
        for key, audience in audiences_by_key.items()
    ]
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    for key, status, member_count in combine_queries(querysets):
        counts[key][status] = member_count
    return {audience.item.id: counts[get_member_key(audience)].copy() for audience in audiences}


def build_current_record_filter(audience: Audience) -> Q:
    """Match the records of members who are in the audience of the record's item now."""
    if audience.item.audience_group_ids:
        members = audience.list_eligible_members()
        return build_owner_filter(members, ["group_ids"], audience.model_name)
    # No leader manages an item for everyone, and listing whom it excludes reads far fewer rows.
    return ~Q(membership__in=Membership.objects.exclude(audience.build_eligible_filter()))


def select_answer_counts(audiences: Sequence[Audience]) -> QuerySet[Any, Any]:
    """Select (item id, status before answering, status, count).

    `audiences` are of one type, and either all or none of their items are limited to groups.
    """
    first = audiences[0]
    members = first.list_eligible_members()
    is_unreachable = Q(membership__in=members.exclude(first.build_reachable_filter()))
    answers = [
        When(condition, Value(status))
        for status, condition in first.record_filters.items()
        if condition
    ]
    return (
        first.list_records_of([audience.item for audience in audiences])
        .filter(build_current_record_filter(first))
        .values_list(
            first.model_name,
            Case(When(is_unreachable, Value(NOT_JOINED)), default=Value(PENDING)),
            Case(*answers, default=Value(DONE)),
        )
        .annotate(Count("membership", distinct=first.allows_repeated_answers))
    )


def count_current_statuses(audiences: Sequence[Audience]) -> dict[UUID, Counter[str]]:
    """Return, by item id, the count of each status among those who are in the audience now."""
    if not audiences:
        return {}
    batches = defaultdict(list)
    for audience in audiences:
        batches[type(audience), bool(audience.item.audience_group_ids)].append(audience)
    counts = count_members(audiences)
    # A query per batch, because PostgreSQL starts slow parallel workers for their union.
    for batch in batches.values():
        for item_id, previous_status, status, member_count in select_answer_counts(batch):
            counts[item_id][previous_status] -= member_count
            counts[item_id][status] += member_count
    return counts
