from foyer.core.responses import ApiStruct
from foyer.events.responses import EventResponse


class HomeResponse(ApiStruct):
    next_event: EventResponse | None
    unanswered_event_count: int
