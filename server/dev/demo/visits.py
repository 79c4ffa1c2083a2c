from datetime import timedelta

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.visits.models import Visit, VisitStatus

# Visitor, company, day offset, time.
VISITS = {
    "workplace": [
        ("Sam Reed", "Reed Marine", 0, "14:30"),
        ("Inès Laurent", "Atelier Laurent", 1, "10:00"),
        ("Marcus Bell", "Kirkgate Print", 4, "11:30"),
        ("Yuki Tanaka", "Paperlight", -1, "09:30"),
        ("Grace Adeyemi", None, -6, "15:00"),
    ],
    "club": [
        ("Helen Cartwright", "Thames Boat Repairs", 1, "09:00"),
        ("Jonas Berg", None, 3, "17:30"),
        ("Ruth Okafor", "Regional Rowing Council", -5, "18:00"),
    ],
}
# Visitor, company, minutes since the arrival. Background members host all but the first.
VISITORS_ON_SITE = [
    ("Dev Patel", "Swift Couriers", 25),
    ("Amara Nwosu", "Brightline Audit", 95),
    ("Theo Lindgren", None, 50),
]


def seed_visits(organisation: DemoOrganisation) -> None:
    host = organisation.accounts["alex"]
    day_start = organisation.get_local_time(0, "00:00")
    hosts = iter([host, *organisation.background_members])
    visits = [
        Visit(
            host=next(hosts),
            visitor_name=name,
            company=company,
            status=VisitStatus.ARRIVED,
            arrived_at=max(timezone.now() - timedelta(minutes=minutes), day_start),
        )
        for name, company, minutes in VISITORS_ON_SITE
    ]
    for name, company, day_offset, clock_time in VISITS[organisation.key]:
        expected_at = organisation.get_local_time(day_offset, clock_time)
        visit = Visit(host=host, visitor_name=name, company=company, expected_at=expected_at)
        if day_offset < 0:
            visit.status = VisitStatus.LEFT
            visit.arrived_at = expected_at - timedelta(minutes=6)
            visit.left_at = expected_at + timedelta(minutes=70)
        visits.append(visit)
    Visit.objects.bulk_create(visits)
