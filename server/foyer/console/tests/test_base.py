from datetime import UTC, datetime

from django.contrib.admin.models import LogEntry

from foyer.console.tests.clients import create_console_client
from foyer.events.models import Event
from foyer.events.tests.factories import RsvpFactory
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory

EVENT_FIELDS = {
    "title": "Regatta",
    "starts_at_0": "2030-07-01",
    "starts_at_1": "18:00",
    "ends_at_0": "2030-07-01",
    "ends_at_1": "20:00",
}
ASSIGNEE_QUERY = {"app_label": "assets", "model_name": "asset", "field_name": "assignee"}


def test_time_is_entered_in_tenant_zone(console_client):
    console_client.post("/admin/events/event/add/", EVENT_FIELDS)

    assert Event.objects.get().starts_at == datetime(2030, 7, 1, 17, tzinfo=UTC)


def test_audience_rejects_group_of_other_tenant(console_client):
    with activate_tenant(TenantFactory().id):
        fields = {**EVENT_FIELDS, "audience_group_ids": [GroupFactory().id]}

    response = console_client.post("/admin/events/event/add/", fields)

    assert list(response.context["adminform"].errors) == ["audience_group_ids"]


def test_autocomplete_lists_only_active_members(console_client, administrator):
    MembershipFactory(status="invited")
    MembershipFactory(status="removed")

    results = console_client.get("/admin/autocomplete/", ASSIGNEE_QUERY).json()["results"]

    assert [result["id"] for result in results] == [str(administrator.id)]


def test_log_entry_holds_no_row_text(console_client):
    console_client.post("/admin/events/event/add/", EVENT_FIELDS)

    assert "Regatta" not in str(LogEntry.objects.values().get())


def test_history_names_changed_fields(console_client):
    group_url = f"/admin/tenants/group/{GroupFactory().id}"
    console_client.post(f"{group_url}/change/", {"name": "Coaches"})

    assert "Changed Name." in console_client.get(f"{group_url}/history/").text


def test_delete_confirmation_omits_related_rows(console_client):
    rsvp = RsvpFactory()

    response = console_client.get(f"/admin/tenants/membership/{rsvp.membership_id}/delete/")

    assert response.context["deleted_objects"] == [str(rsvp.membership)]
    assert "They lose access at once" in response.text


def test_delete_confirmation_names_protecting_model(console_client):
    category_id = ArticleFactory().category_id

    response = console_client.get(f"/admin/knowledge/category/{category_id}/delete/")

    assert "still used by: Articles" in response.text


def test_form_opened_before_tenant_switch_is_not_saved(administrator):
    other_tenant = TenantFactory()
    with activate_tenant(other_tenant.id):
        MembershipFactory(user=administrator.user, role="admin")
    client = create_console_client(administrator.user, enforce_csrf_checks=True)
    token = {"csrfmiddlewaretoken": str(client.get("/admin/").context["csrf_token"])}
    client.post("/admin/switch/", {**token, "tenant_id": other_tenant.id})

    response = client.post("/admin/tenants/group/add/", {**token, "name": "Coaches"})

    assert "Nothing was saved" in response.text


def test_null_character_in_query_is_rejected(console_client):
    response = console_client.get("/admin/autocomplete/", {**ASSIGNEE_QUERY, "term": "\0"})

    assert response.status_code == 400
