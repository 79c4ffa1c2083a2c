from dataclasses import dataclass

from foyer.events.recurrence import Pattern


@dataclass(frozen=True)
class DemoDuty:
    title: str
    capacity: int
    background_claim_count: int = 0
    account_keys: tuple[str, ...] = ()


@dataclass(frozen=True)
class DemoEvent:
    title: str
    description: str
    # A site's name, or else a typed address.
    location: str
    day_offset: int
    start_time: str
    duration_min: int = 90
    capacity: int | None = None
    # Background members reply first, then `account_keys`; those past `capacity` are waitlisted.
    background_reply_count: int = 0
    account_keys: tuple[str, ...] = ()
    group_names: tuple[str, ...] = ()
    cancellation_reason: str = ""
    cover_scene: str | None = None
    is_all_day: bool = False
    reply_lead_hours: int | None = None
    duties: tuple[DemoDuty, ...] = ()
    pattern: Pattern = Pattern.NONE
    # The weekdays of a series, as days after the first date.
    weekday_offsets: tuple[int, ...] = ()


EVENTS = {
    "club": [
        DemoEvent(
            "Winter erg session",
            "Three 12-minute pieces at a steady rate, then core work. Bring water and a towel.",
            "Boathouse gym",
            1,
            "18:00",
            capacity=16,
            background_reply_count=11,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Sunrise sculling",
            "A steady paddle up to the lock and back. Lights on bow and stern, please.",
            "Main pontoon",
            2,
            "07:00",
            capacity=8,
            background_reply_count=6,
            cover_scene="sunrise",
            reply_lead_hours=6,
            duties=(DemoDuty("Drive the launch", 1),),
        ),
        DemoEvent(
            "Capsize drill",
            "Practise getting back into a single in warm water. Everyone who sculls alone "
            "needs this once a year.",
            "Leisure centre pool",
            2,
            "19:00",
            duration_min=120,
            capacity=8,
            background_reply_count=11,
        ),
        DemoEvent(
            "Coached pairs outing",
            "One pair, one coach and video feedback over tea afterwards.",
            "Main pontoon",
            3,
            "10:00",
            capacity=2,
            account_keys=("priya", "tomas"),
        ),
        DemoEvent(
            "Head race rehearsal",
            "The full course at race pace, with marshals and timing.",
            "Main pontoon",
            4,
            "09:00",
            duration_min=240,
            capacity=9,
            background_reply_count=9,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Club dinner",
            "Three courses, short speeches and the captain’s awards. Partners are welcome.",
            "Clubhouse",
            9,
            "19:30",
            duration_min=210,
            background_reply_count=14,
            cover_scene="lanterns",
            reply_lead_hours=72,
            duties=(DemoDuty("Run the bar", 2, 1), DemoDuty("Lay the tables", 3, 3)),
        ),
        DemoEvent(
            "Long row to the weir",
            "Eighteen steady kilometres, with a stop for cake at the lock.",
            "Main pontoon",
            6,
            "08:00",
            duration_min=180,
            capacity=12,
            background_reply_count=5,
            cancellation_reason="The river is on red boards. We’ll set a new date soon.",
        ),
        DemoEvent(
            "Launch driving refresher",
            "Rescue drills and engine checks for everyone who coaches from a launch.",
            "Main pontoon",
            11,
            "10:00",
            capacity=6,
            account_keys=("priya",),
            group_names=("Coaches",),
        ),
        DemoEvent(
            "Training camp",
            "Three days of seat racing, technique and early nights. Meals are at the clubhouse.",
            "Clubhouse",
            14,
            "09:00",
            duration_min=55 * 60,
            capacity=20,
            background_reply_count=13,
            account_keys=("alex", "priya"),
            cover_scene="oars",
            duties=(DemoDuty("Cook breakfast", 2, account_keys=("alex",)),),
        ),
        DemoEvent(
            "Squad training",
            "Crews are set the evening before. Check example.org/river before you set off.",
            "Main pontoon",
            5,
            "18:30",
            capacity=12,
            background_reply_count=10,
            reply_lead_hours=24,
            duties=(DemoDuty("Cox the four", 1),),
            pattern=Pattern.WEEKLY,
            weekday_offsets=(0, 2),
        ),
        DemoEvent(
            "Social paddle",
            "An easy outing in mixed crews, with coffee afterwards.",
            "Main pontoon",
            8,
            "10:00",
            background_reply_count=7,
            account_keys=("tomas",),
            cover_scene="river",
            pattern=Pattern.EVERY_2_WEEKS,
        ),
        DemoEvent(
            "Boathouse supper",
            "One big pot, whoever turns up, and the month’s race videos.",
            "Clubhouse",
            17,
            "19:30",
            background_reply_count=5,
            duties=(DemoDuty("Cook", 2, 1), DemoDuty("Wash up", 2)),
            pattern=Pattern.MONTHLY,
        ),
        DemoEvent(
            "Two days on the lake",
            "Flat water, long pieces and a barbecue. The trailer leaves at seven.",
            "Lake Vale Sailing Centre, Shore Road",
            23,
            "00:00",
            duration_min=48 * 60,
            capacity=24,
            background_reply_count=9,
            account_keys=("alex",),
            cover_scene="lake",
            is_all_day=True,
            duties=(DemoDuty("Tow the trailer", 1),),
        ),
        DemoEvent(
            "Boat maintenance morning",
            "Washing hulls, checking riggers and replacing worn shoes. Bacon rolls at eleven.",
            "Clubhouse",
            -3,
            "09:30",
            duration_min=150,
            background_reply_count=8,
            account_keys=("alex", "tomas"),
        ),
        DemoEvent(
            "Quiz night",
            "Teams of four. The proceeds go towards a new set of blades.",
            "Clubhouse",
            -6,
            "19:30",
            duration_min=150,
            background_reply_count=12,
        ),
    ],
    "workplace": [
        DemoEvent(
            "Design critique",
            "Bring one piece of work in progress and one question about it.",
            "Studio 2",
            1,
            "15:00",
            capacity=12,
            background_reply_count=7,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Lunch and learn: accessible type",
            "Forty minutes on sizes, spacing and contrast. Lunch is provided.",
            "Roof terrace",
            5,
            "12:30",
            capacity=20,
            background_reply_count=9,
        ),
    ],
    "choir": [
        DemoEvent(
            "Full rehearsal",
            "We run the first half of the concert. Please bring a pencil.",
            "St Anne’s hall",
            1,
            "19:00",
            background_reply_count=13,
            account_keys=("alex",),
        ),
        DemoEvent(
            "Songs of the sea concert",
            "Concert black with an amber scarf. The warm-up starts an hour earlier.",
            "Harbour pavilion",
            20,
            "19:30",
            cover_scene="lanterns",
            background_reply_count=14,
            account_keys=("alex",),
        ),
    ],
}
