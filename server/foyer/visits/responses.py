from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.visits.models import Visit, VisitStatus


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


def build_visit_response(visit: Visit) -> VisitResponse:
    return VisitResponse(
        id=visit.id,
        visitor_name=visit.visitor_name,
        company=visit.company,
        status=VisitStatus(visit.status),
        expected_at=visit.expected_at,
        arrived_at=visit.arrived_at,
        left_at=visit.left_at,
        occurs_at=visit.occurs_at,
    )
