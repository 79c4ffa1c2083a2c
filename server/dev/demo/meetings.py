from dataclasses import dataclass, field

from dev.demo.organisations import DemoOrganisation
from foyer.meetings.models import ActionItem, Meeting, MeetingResponse


@dataclass(frozen=True)
class DemoMeeting:
    title: str
    site_name: str
    day_offset: int
    start_time: str
    end_time: str | None
    agenda_items: list[str]
    group_names: tuple[str, ...] = ()
    # The assignee's account key, by action item text.
    action_items: dict[str, str | None] = field(default_factory=dict)
    # The response status, by account key.
    responses: dict[str, str] = field(default_factory=dict)


MEETINGS = {
    "club": [
        DemoMeeting(
            "Committee meeting",
            "Clubhouse",
            1,
            "20:00",
            None,
            ["Minutes of the last meeting", "Spring regatta budget", "Trailer replacement"],
            group_names=("Committee",),
            action_items={"Get a trailer quote": "alex", "Book the marquee": None},
            responses={"alex": "confirmed", "lena": "confirmed"},
        ),
        DemoMeeting(
            "Coaches’ catch-up",
            "Boathouse gym",
            5,
            "18:30",
            "19:15",
            ["Crew selection", "Launch rota"],
            group_names=("Coaches",),
            action_items={"Publish the launch rota": "priya"},
        ),
        DemoMeeting(
            "Regatta volunteers’ briefing",
            "Clubhouse",
            6,
            "19:00",
            "20:00",
            ["Course and marshalling points", "Catering and the bar", "Parking for trailers"],
            action_items={"Print the marshal maps": None, "Confirm first-aid cover": "lena"},
            responses={"priya": "confirmed", "lena": "confirmed"},
        ),
        DemoMeeting(
            "Annual general meeting",
            "Clubhouse",
            34,
            "19:30",
            "21:30",
            ["Captain’s report", "Accounts and subscriptions", "Election of officers"],
            responses={"alex": "confirmed", "lena": "confirmed", "tomas": "declined"},
        ),
        DemoMeeting(
            "Water safety review",
            "Clubhouse",
            -12,
            "19:00",
            "20:00",
            ["Incidents this season", "Rowing in high water"],
            action_items={"Replace the throw lines": "priya", "Update the river map": None},
            responses={"alex": "confirmed", "priya": "confirmed"},
        ),
    ],
}


def seed_meetings(organisation: DemoOrganisation) -> None:
    accounts = organisation.accounts
    meetings: list[Meeting] = []
    action_items: list[ActionItem] = []
    responses: list[MeetingResponse] = []
    for demo in MEETINGS[organisation.key]:
        meeting = Meeting(
            title=demo.title,
            site=organisation.sites[demo.site_name],
            starts_at=organisation.get_local_time(demo.day_offset, demo.start_time),
            agenda_items=demo.agenda_items,
            audience_group_ids=[organisation.groups[name].id for name in demo.group_names],
        )
        if demo.end_time:
            meeting.ends_at = organisation.get_local_time(demo.day_offset, demo.end_time)
        meetings.append(meeting)
        action_items += [
            ActionItem(meeting=meeting, text=text, assignee=accounts[key] if key else None)
            for text, key in demo.action_items.items()
        ]
        responses += [
            MeetingResponse(meeting=meeting, membership=accounts[key], status=status)
            for key, status in demo.responses.items()
        ]
    Meeting.objects.bulk_create(meetings)
    ActionItem.objects.bulk_create(action_items)
    MeetingResponse.objects.bulk_create(responses)
