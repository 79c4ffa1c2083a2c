"""Who has answered an item, who has not, and who has not joined."""

from abc import ABC, abstractmethod
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from typing import Any, ClassVar, Generic, TypeVar

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, Count, OuterRef, Q, QuerySet, Subquery, Value, When
from django.db.models.functions import Lower
from django.urls import reverse

from foyer.console.exports import ExportColumns
from foyer.console.scope import list_managed_rows
from foyer.events.models import Event
from foyer.forms.models import Form
from foyer.knowledge.models import Article
from foyer.meetings.models import Meeting
from foyer.news.models import Post
from foyer.notifications.kinds import NotificationKind, ParametersT
from foyer.tasks.models import TaskAssignment
from foyer.tenants.models import IS_INVITED, Guardianship, Membership
from foyer.tenants.modules import Module

ItemT = TypeVar("ItemT", bound=Event | Meeting | Post | Article | Form | TaskAssignment)

DONE = "done"
PENDING = "pending"
NOT_JOINED = "not_joined"

HAS_SIGN_IN = Q(status=Membership.Status.ACTIVE, user__isnull=False)
NAME_ORDERING = (Lower("name"), "email", "id")


def add_email_fallback(kind: NotificationKind[ParametersT]) -> NotificationKind[ParametersT]:
    return replace(kind, has_email_fallback=True)


def select_guardian_names() -> ArraySubquery:
    """Return the names of the outer membership's guardians. An unnamed one gives their address."""
    guardians = Membership.objects.filter(dependant_links__dependant_id=OuterRef("id"))
    name_field = Membership._meta.get_field("name")
    label = Case(When(name="", then="email"), default="name", output_field=name_field)
    return ArraySubquery(guardians.order_by("name").values(label=label))


class Audience(ABC, Generic[ItemT]):
    """The members whom `item` is for, as far as the organiser `actor` may see them.

    A record is the row that a member's answer writes, such as an Rsvp or a Submission.
    """

    model: type[ItemT]
    module: ClassVar[Module]
    template_name = "organising/audience.html"
    # The items of `model` that have an audience page.
    item_filter = Q()
    # Every status but NOT_JOINED, in the page's order.
    labels: ClassVar[dict[str, str]]
    # By status, the records that give their member that status.
    record_filters: ClassVar[dict[str, Q]] = {DONE: Q()}
    record_time_field: ClassVar[str]
    # The past participle in the line that counts the pending members, such as "replied".
    pending_verb: ClassVar[str]
    default_status = PENDING
    # Guardians cannot answer a personal item, so it leaves out dependants without a sign-in.
    is_personal = False
    # Whether a member can have several of `list_records`.
    allows_repeated_answers = False

    def __init__(self, actor: Membership, item: ItemT) -> None:
        self.actor = actor
        self.item: ItemT = item

    @classmethod
    def list_items(cls, actor: Membership) -> QuerySet[Any]:
        """Return the items whose audience `actor` may open."""
        items = list_managed_rows(actor, cls.model).filter(cls.item_filter)
        return items if actor.tenant.has_module(cls.module) else items.none()

    @classmethod
    @abstractmethod
    def list_records_of(cls, items: Sequence[ItemT]) -> QuerySet[Any]: ...

    def list_records(self) -> QuerySet[Any]:
        return self.list_records_of([self.item])

    @abstractmethod
    def notify_pending(self, members: QuerySet[Membership]) -> None:
        """Remind `members`, by e-mail where no push reaches them."""

    @abstractmethod
    def format_date(self) -> str: ...

    @property
    def is_open(self) -> bool:
        """Whether members can answer now."""
        return True

    @property
    def shows_names(self) -> bool:
        return True

    @property
    def status_labels(self) -> dict[str, str]:
        return {**self.labels, NOT_JOINED: "Not joined"}

    @property
    def model_name(self) -> str:
        return str(self.model._meta.model_name)

    @property
    def url(self) -> str:
        return reverse("admin:audience", args=[self.model_name, self.item.id])

    def build_addressee_filter(self) -> Q:
        group_ids = self.item.audience_group_ids
        return Q(group_ids__overlap=group_ids) if group_ids else Q()

    def build_eligible_filter(self) -> Q:
        is_active = HAS_SIGN_IN if self.is_personal else Q(status=Membership.Status.ACTIVE)
        return Q(is_active | IS_INVITED, is_guardian_only=False)

    def build_member_filter(self) -> Q:
        return self.build_addressee_filter() & self.build_eligible_filter()

    def build_answered_filter(self, records: QuerySet[Any]) -> Q:
        return Q(id__in=records.values("membership_id"))

    def build_reachable_filter(self) -> Q:
        if self.is_personal:
            return HAS_SIGN_IN
        # The inactive members are few and indexed, whereas a join would read every member.
        inactive_members = Membership.objects.exclude(status=Membership.Status.ACTIVE)
        guardianships = Guardianship.objects.exclude(guardian__in=inactive_members)
        return HAS_SIGN_IN | Q(id__in=guardianships.values("dependant_id"))

    def select_status(self, *answers: When) -> Case:
        """Return a membership's status: that of its first match in `answers`, if there is one."""
        is_pending = When(self.build_reachable_filter(), Value(PENDING))
        return Case(*answers, is_pending, default=Value(NOT_JOINED))

    def list_eligible_members(self) -> QuerySet[Membership]:
        """Return the members of an item of this type that is for everyone."""
        return list_managed_rows(self.actor, Membership).filter(self.build_eligible_filter())

    def list_members(self) -> QuerySet[Any]:
        """Return the memberships, each with its `audience_status`."""
        answers = [
            When(self.build_answered_filter(self.list_records().filter(condition)), Value(status))
            for status, condition in self.record_filters.items()
        ]
        members = list_managed_rows(self.actor, Membership).filter(self.build_member_filter())
        return members.annotate(audience_status=self.select_status(*answers))

    def list_members_with(self, status: str) -> QuerySet[Membership]:
        return self.list_members().filter(audience_status=status)

    def count_statuses(self) -> Counter[str]:
        rows = self.list_members().values_list("audience_status").annotate(Count("id"))
        return Counter(dict(rows))

    def select_record_field(self, field_name: str) -> Subquery:
        """Return `field_name` of the outer membership's latest record."""
        records = self.list_records().filter(membership_id=OuterRef("id"))
        return Subquery(records.order_by(f"-{self.record_time_field}").values(field_name)[:1])

    def list_member_details(self) -> QuerySet[Any]:
        """Return `list_members` in order, with all that the page and the export show."""
        return (
            self.list_members()
            .only("name", "email")
            .annotate(
                guardian_names=select_guardian_names(),
                answered_at=self.select_record_field(self.record_time_field),
            )
            .order_by(*NAME_ORDERING)
        )

    def list_page_members(self, status: str) -> QuerySet[Any]:
        members = self.list_member_details().filter(audience_status=status)
        if status not in self.record_filters:
            return members
        # Redundant, but lets PostgreSQL start from the records instead of reading every member.
        return members.filter(self.build_answered_filter(self.list_records()))

    def list_export_columns(self) -> ExportColumns:
        return [
            ("Member", str),
            ("E-mail address", lambda member: member.email),
            ("Guardians", lambda member: ", ".join(member.guardian_names)),
            ("Status", lambda member: self.status_labels[member.audience_status]),
            ("When", lambda member: member.answered_at),
        ]
