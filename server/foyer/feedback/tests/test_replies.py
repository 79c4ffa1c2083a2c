import pytest
from django.core.exceptions import ValidationError

from foyer.delivery.tests.entries import list_bell_entries
from foyer.feedback import services
from foyer.feedback.models import Feedback
from foyer.feedback.tests.factories import AppMakerFeedbackFactory, FeedbackFactory
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory

LIST_PATH = "/admin/feedback/feedback/"


@pytest.fixture
def feedback(membership):
    return FeedbackFactory(user=membership.user)


def test_member_reads_reply_from_console(console_client, member_client, feedback):
    console_client.post(f"{LIST_PATH}{feedback.id}/change/", {"reply": "Fixed."})

    assert member_client.get(f"/feedback/{feedback.id}").json()["reply"] == "Fixed."


def test_repeated_reply_notifies_once(feedback):
    for _ in range(2):
        services.update_feedback(feedback.id, {"reply": "Fixed."})

    assert [entry.title for entry in list_bell_entries()] == ["Your feedback has an answer"]


def test_reply_reaches_bell_with_every_module_off(member_client, tenant, feedback):
    tenant.enabled_modules = []
    tenant.save()

    services.update_feedback(feedback.id, {"reply": "Fixed."})

    [entry] = member_client.get("/notifications").json()["results"]
    assert entry["title"] == "Your feedback has an answer"


def test_reply_is_encrypted(feedback):
    services.update_feedback(feedback.id, {"reply": "Fixed."})

    assert b"Fixed." not in bytes(Feedback.objects.get().encrypted_reply)


def test_reply_to_removed_member_is_refused(tenant):
    feedback = FeedbackFactory(user=MembershipFactory(status="removed").user)

    with pytest.raises(ValidationError, match="has left"):
        services.update_feedback(feedback.id, {"reply": "Fixed."})


def test_action_marks_feedback_handled(console_client, feedback):
    console_client.post(LIST_PATH, {"action": "mark_handled", "_selected_action": feedback.id})

    assert Feedback.objects.get().is_handled


def test_list_holds_only_own_feedback_to_this_organisation(member_client, membership, feedback):
    FeedbackFactory(user=MembershipFactory().user)
    FeedbackFactory(user=membership.user, tenant_id=TenantFactory().id)
    AppMakerFeedbackFactory(user=membership.user)

    results = member_client.get("/feedback").json()["results"]

    assert [row["id"] for row in results] == [str(feedback.id)]


def test_console_omits_new_address_of_former_member(console_client):
    user = MembershipFactory(status="removed").user
    FeedbackFactory(user=user)
    user.email = "changed@example.org"
    user.save()

    assert "changed@example.org" not in console_client.get(LIST_PATH).text


def test_feedback_past_daily_limit_is_refused(member_client, feedback, monkeypatch):
    monkeypatch.setattr(services, "MAX_DAILY_FEEDBACK_COUNT", 1)

    response = member_client.post("/feedback", {"channel": "app_maker", "message": "Hello"})

    assert response.json()["code"] == "feedback_limit_reached"
