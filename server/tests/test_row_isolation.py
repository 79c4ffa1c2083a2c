"""Every route with an id answers 404 for another tenant's row and another member's private row."""

import pytest
from django.utils import timezone

from foyer.assets.tests.factories import AssetFactory
from foyer.bookings.tests.factories import BookingFactory, ResourceFactory
from foyer.challenges.tests.factories import ChallengeParticipantFactory
from foyer.events.tests.factories import DutyFactory, EventFactory, RsvpFactory
from foyer.feedback.tests.factories import FeedbackFactory
from foyer.files.tests.factories import FileItemFactory
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory
from foyer.news.tests.factories import PostFactory
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.privacy.tests.factories import DeletionRequestFactory
from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory, create_dependant
from foyer.uploads.tests.factories import UploadFactory
from foyer.visits.tests.factories import VisitFactory
from tests.routes import list_operations
from tests.test_route_guards import PUBLIC_ROUTES

# Each function creates a row that the membership passed to it can reach.
SHARED_ROW_CREATORS = {
    "action-items": lambda owner: ActionItemFactory(),
    "articles": lambda owner: ArticleFactory(),
    "categories": lambda owner: ArticleFactory().category,
    "challenges": lambda owner: ChallengeParticipantFactory(membership=owner).challenge,
    "duties": lambda owner: DutyFactory(),
    "events": lambda owner: EventFactory(),
    "files": lambda owner: FileItemFactory(),
    "forms": lambda owner: FormFactory(),
    "meetings": lambda owner: MeetingFactory(),
    "posts": lambda owner: PostFactory(),
    "resources": lambda owner: ResourceFactory(),
}
PRIVATE_ROW_CREATORS = {
    "assets": lambda owner: AssetFactory(assignee=owner),
    "bookings": lambda owner: BookingFactory(membership=owner),
    "dependants": create_dependant,
    "feedback": lambda owner: FeedbackFactory(
        user=owner.user, screenshot_key=UploadFactory().storage_key
    ),
    "me/deletion-requests": lambda owner: DeletionRequestFactory(user=owner.user),
    "me/memberships": lambda owner: owner,
    "notifications": lambda owner: NotificationRecordFactory(membership=owner),
    "reminders": lambda owner: RsvpFactory(membership=owner).event,
    "submissions": lambda owner: SubmissionFactory(membership=owner),
    "tasks": lambda owner: TaskFactory(membership=owner),
    "uploads": lambda owner: UploadFactory(membership=owner),
    "visits": lambda owner: VisitFactory(host=owner),
}
ROW_CREATORS = SHARED_ROW_CREATORS | PRIVATE_ROW_CREATORS
REQUEST_BODIES = {
    "POST /forms/<uuid:id>/submissions": {"answers": {}},
    "PUT /challenges/<uuid:id>/entries/<str:day>": {"value": 1},
    "PUT /challenges/<uuid:id>/sync": {"dailyTotals": []},
    "PUT /events/<uuid:id>/rsvp": {"status": "going"},
    "PUT /events/<uuid:id>/series/rsvp": {"status": "going", "eventIds": []},
    "PUT /meetings/<uuid:id>/response": {"status": "confirmed"},
    "PUT /reminders/<uuid:id>": {"targetType": "event", "reminderOffsetMin": 15},
}


def get_collection(operation):
    return operation.route.partition("/<uuid:")[0]


ID_OPERATIONS = [
    operation
    for operation in list_operations()
    if "<uuid:" in operation.route and operation.route not in PUBLIC_ROUTES
]
PRIVATE_OPERATIONS = [
    operation for operation in ID_OPERATIONS if get_collection(operation) in PRIVATE_ROW_CREATORS
]


def request_row(client, operation, owner):
    row = ROW_CREATORS[get_collection(operation)](owner)
    path = operation.route.replace("<uuid:id>", str(row.id))
    path = path.replace("<str:day>", timezone.localdate().isoformat())
    return getattr(client, operation.method)(f"/{path}", REQUEST_BODIES.get(str(operation)))


@pytest.mark.parametrize("operation", ID_OPERATIONS, ids=str)
def test_own_row_is_found(operation, membership, member_client):
    assert request_row(member_client, operation, membership).status_code in {200, 201, 204, 409}


@pytest.mark.parametrize("operation", ID_OPERATIONS, ids=str)
def test_row_of_other_tenant_returns_404(operation, member_client):
    with activate_tenant(TenantFactory().id):
        assert request_row(member_client, operation, MembershipFactory()).status_code == 404


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_private_row_of_other_member_returns_404(operation, member_client):
    assert request_row(member_client, operation, MembershipFactory()).status_code == 404
