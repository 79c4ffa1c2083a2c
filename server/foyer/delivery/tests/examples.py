"""A target of each type that a member can open, and a notification of each kind about it."""

import msgspec

from foyer.assets.tests.factories import AssetFactory
from foyer.bookings.tests.factories import BookingFactory
from foyer.challenges.tests.factories import ChallengeFactory
from foyer.delivery.tests.test_kinds import STORED_EXAMPLES
from foyer.events.tests.factories import EventFactory
from foyer.feedback.tests.factories import FeedbackFactory
from foyer.files.tests.factories import FileItemFactory
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.tests.factories import MeetingFactory
from foyer.news.tests.factories import PostFactory
from foyer.notifications.services import notify_members
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Membership
from foyer.visits.tests.factories import VisitFactory

# No stored example has this name, so text that contains it came from the target.
TARGET_NAME = "Current name"
TARGET_FACTORIES = {
    "event": lambda member: EventFactory(title=TARGET_NAME),
    "meeting": lambda member: MeetingFactory(title=TARGET_NAME),
    "task": lambda member: TaskFactory(membership=member, title=TARGET_NAME),
    "booking": lambda member: BookingFactory(membership=member, resource__name=TARGET_NAME),
    "post": lambda member: PostFactory(title=TARGET_NAME),
    "article": lambda member: ArticleFactory(title=TARGET_NAME),
    "file": lambda member: FileItemFactory(name=TARGET_NAME),
    "form": lambda member: FormFactory(title=TARGET_NAME),
    "submission": lambda member: SubmissionFactory(membership=member, form_title=TARGET_NAME),
    "feedback": lambda member: FeedbackFactory(user=member.user),
    "asset": lambda member: AssetFactory(assignee=member, name=TARGET_NAME),
    "visit": lambda member: VisitFactory(host=member),
    "challenge": lambda member: ChallengeFactory(title=TARGET_NAME),
}


def send_example(kind, membership):
    """Notify `membership` with the first stored example of `kind`, and return the new target."""
    target = TARGET_FACTORIES[kind.target_type](membership)
    parameters = next(values for name, values, _ in STORED_EXAMPLES if name == kind.name)
    members = Membership.objects.filter(id=membership.id)
    notify_members(members, kind, target.id, msgspec.convert(parameters, kind.parameters_type))
    return target
