"""Counts the statuses of many items' audiences, without reading every member once per item.

A member has the status of their record, so this does not suit posts or task assignments.
"""

from collections import Counter, defaultdict
from collections.abc import Sequence
from functools import reduce
from operator import or_
from typing import Any
from uuid import UUID

from django.db.models import Case, Count, Q, QuerySet, Value, When

from foyer.organising.audiences.base import DONE, NOT_JOINED, PENDING, Audience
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


def select_answer_counts(audiences: Sequence[Audience]) -> QuerySet[Any, Any]:
    """Select (item id, status before answering, status, count). `audiences` are of one type."""
    first = audiences[0]
    members = first.list_eligible_members()
    is_unreachable = Q(membership__in=members.exclude(first.build_reachable_filter()))
    answers = [
        When(condition, Value(status))
        for status, condition in first.record_filters.items()
        if condition
    ]
    return (
        reduce(or_, (audience.list_records() for audience in audiences))
        .filter(build_owner_filter(members, ["group_ids"], first.model_name))
        .values_list(
            first.model_name,
            Case(When(is_unreachable, Value(NOT_JOINED)), default=Value(PENDING)),
            Case(*answers, default=Value(DONE)),
        )
        .annotate(Count("membership", distinct=True))
    )


def count_current_statuses(audiences: Sequence[Audience]) -> dict[UUID, Counter[str]]:
    """Return, by item id, the count of each status among those who are in the audience now."""
    if not audiences:
        return {}
    audiences_by_type = defaultdict(list)
    for audience in audiences:
        audiences_by_type[type(audience)].append(audience)
    counts = count_members(audiences)
    querysets = list(map(select_answer_counts, audiences_by_type.values()))
    for item_id, previous_status, status, member_count in combine_queries(querysets):
        counts[item_id][previous_status] -= member_count
        counts[item_id][status] += member_count
    return counts
