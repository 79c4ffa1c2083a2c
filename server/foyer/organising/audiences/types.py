"""What each kind of item adds to Audience. A new kind needs a class and an entry at the end."""

from collections.abc import Sequence
from functools import reduce
from operator import or_
from typing import Any

from django.db.models import Q, QuerySet
from django.utils import timezone

from foyer.forms.models import Form, Submission
from foyer.forms.notifications import FORM_DUE, FormParameters
from foyer.knowledge.models import Article, ArticleConfirmation
from foyer.knowledge.notifications import ARTICLE_DUE, ConfirmationParameters
from foyer.meetings.models import Meeting, MeetingResponse, MeetingResponseStatus
from foyer.meetings.notifications import MEETING_REPLY_DUE, build_parameters
from foyer.meetings.rules import is_reply_open
from foyer.meetings.services import is_upcoming_or_running
from foyer.news.models import Post, PostRead
from foyer.news.notifications import POST_URGENT, PostParameters
from foyer.notifications.services import notify_members
from foyer.organising.audiences.base import DONE, PENDING, Audience, add_email_fallback
from foyer.organising.audiences.events import GOING, NOT_GOING, EventAudience
from foyer.organising.formatting import format_due_day, format_start
from foyer.tasks.models import Task, TaskAssignment
from foyer.tasks.notifications import TASK_DUE, notify_assignees
from foyer.tenants.models import IS_INVITED, Guardianship, Membership
from foyer.tenants.modules import Module

REMOVED = "removed"


class MeetingAudience(Audience[Meeting]):
    model = Meeting
    module = Module.MEETINGS
    template_name = "organising/meeting.html"
    labels = {GOING: "Confirmed", PENDING: "No reply", NOT_GOING: "Declined"}
    record_filters = {
        GOING: Q(status=MeetingResponseStatus.CONFIRMED),
        NOT_GOING: Q(status=MeetingResponseStatus.DECLINED),
    }
    record_time_field = "updated_at"
    pending_verb = "replied"
    is_personal = True

    @classmethod
    def list_records_of(cls, items: Sequence[Meeting]) -> QuerySet[MeetingResponse]:
        responses = MeetingResponse.objects.filter(meeting__in=items)
        return responses.exclude(status=MeetingResponseStatus.PENDING)

    def notify_pending(self, members: QuerySet[Membership]) -> None:
        notify_members(members, MEETING_REPLY_DUE, self.item.id, build_parameters(self.item))

    def format_date(self) -> str:
        return format_start(self.item.starts_at)

    @property
    def is_open(self) -> bool:
        return is_reply_open(self.item.starts_at, self.item.cancelled_at, timezone.now())

    @property
    def is_cancellable(self) -> bool:
        return is_upcoming_or_running(self.item)


class PostAudience(Audience[Post]):
    model = Post
    module = Module.NEWS
    labels = {DONE: "Read", PENDING: "Not read"}
    record_time_field = "read_at"
    pending_verb = "read it"

    @classmethod
    def list_records_of(cls, items: Sequence[Post]) -> QuerySet[PostRead]:
        return PostRead.objects.filter(post__in=items)

    def notify_pending(self, members: QuerySet[Membership]) -> None:
        parameters = PostParameters(self.item.title, self.item.excerpt)
        notify_members(members, POST_URGENT, self.item.id, parameters)

    def format_date(self) -> str:
        return format_start(self.item.published_at)

    @property
    def is_open(self) -> bool:
        return self.item.published_at <= timezone.now()

    @property
    def shows_names(self) -> bool:
        return self.item.is_urgent

    def build_answered_filter(self, records: QuerySet[Any]) -> Q:
        """A guardian reads for their dependants too."""
        guardianships = Guardianship.objects.filter(guardian_id__in=records.values("membership_id"))
        is_read_by_guardian = Q(id__in=guardianships.values("dependant_id"))
        return super().build_answered_filter(records) | is_read_by_guardian


class ArticleAudience(Audience[Article]):
    model = Article
    module = Module.KNOWLEDGE
    item_filter = Q(requires_confirmation=True)
    labels = {DONE: "Confirmed", PENDING: "Not confirmed"}
    record_time_field = "confirmed_at"
    pending_verb = "confirmed it"
    is_personal = True

    @classmethod
    def list_records_of(cls, items: Sequence[Article]) -> QuerySet[ArticleConfirmation]:
        conditions = (Q(article=item, version=item.confirmation_version) for item in items)
        return ArticleConfirmation.objects.filter(reduce(or_, conditions))

    def notify_pending(self, members: QuerySet[Membership]) -> None:
        parameters = ConfirmationParameters(self.item.title, self.item.due_on)
        notify_members(members, add_email_fallback(ARTICLE_DUE), self.item.id, parameters)

    def format_date(self) -> str:
        return format_due_day(self.item.due_on)


class FormAudience(Audience[Form]):
    model = Form
    module = Module.FORMS
    labels = {DONE: "Sent", PENDING: "Not sent"}
    record_time_field = "submitted_at"
    pending_verb = "sent it"
    allows_repeated_answers = True

    @classmethod
    def list_records_of(cls, items: Sequence[Form]) -> QuerySet[Submission]:
        return Submission.objects.filter(form__in=items)

    def notify_pending(self, members: QuerySet[Membership]) -> None:
        parameters = FormParameters(self.item.title, self.item.due_on)
        notify_members(members, add_email_fallback(FORM_DUE), self.item.id, parameters)

    def format_date(self) -> str:
        return format_due_day(self.item.due_on) if self.is_open else "Closed"

    @property
    def is_open(self) -> bool:
        return self.item.is_open


class TaskAudience(Audience[TaskAssignment]):
    model = TaskAssignment
    module = Module.TASKS
    labels = {DONE: "Done", PENDING: "Not done", REMOVED: "Removed by the member"}
    record_filters = {DONE: Q(done=True), REMOVED: Q(deleted_at__isnull=False)}
    record_time_field = "completed_at"
    pending_verb = "done it"
    is_personal = True

    @classmethod
    def list_records_of(cls, items: Sequence[TaskAssignment]) -> QuerySet[Task]:
        return Task.objects.filter(assignment__in=items)

    def notify_pending(self, members: QuerySet[Membership]) -> None:
        notify_assignees(TASK_DUE, list(self.list_records().filter(membership__in=members)))

    def format_date(self) -> str:
        due_at = self.item.due_at
        return format_due_day(self.item.due_on or (timezone.localdate(due_at) if due_at else None))

    def build_addressee_filter(self) -> Q:
        """Members of the groups receive their task on joining."""
        is_awaited = IS_INVITED & Q(group_ids__overlap=self.item.audience_group_ids)
        return Q(id__in=self.list_records().values("membership_id")) | is_awaited


# By the model name in the page's URL.
AUDIENCE_TYPES: dict[str, type[Audience]] = {
    "event": EventAudience,
    "meeting": MeetingAudience,
    "post": PostAudience,
    "article": ArticleAudience,
    "form": FormAudience,
    "taskassignment": TaskAudience,
}
