from foyer.console.tests.browser_forms import read_form_fields
from foyer.meetings.models import Meeting
from foyer.meetings.services import cancel_meeting
from foyer.organising.tests.items import create_item, get_url

MEETINGS_URL = "/admin/meetings/meeting/"


def test_leader_cancels_a_meeting_from_its_page(leader_client, group):
    page = leader_client.get(get_url(create_item("meeting", group)))
    fields = read_form_fields(page) | {"action": "cancel_meetings"}
    confirmation = leader_client.post(MEETINGS_URL, fields)

    leader_client.post(MEETINGS_URL, read_form_fields(confirmation))

    assert Meeting.objects.get().cancelled_at is not None


def test_cancelled_meeting_offers_no_cancellation(leader_client, group):
    meeting = create_item("meeting", group)
    cancel_meeting(meeting.id)

    assert "Cancel meeting" not in leader_client.get(get_url(meeting)).text
