from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.visits.models import VisitStatus


class VisitResponse(ApiStruct):
    id: UUID
    visitor_name: str
    company: str | None
    status: VisitStatus
    expected_at: datetime | None
    arrived_at: datetime | None
    left_at: datetime | None
    occurs_at: datetime


class VisitPage(Page):
    results: list[VisitResponse]
