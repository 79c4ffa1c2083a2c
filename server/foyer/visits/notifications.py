from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members
from foyer.visits.models import KioskDevice, Visit


def notify_visit_arrived(visit: Visit, device: KioskDevice) -> None:
    location = f"Checked in at {device.name}."
    notify_members(
        [visit.host_id],
        kind=NotificationKind.VISIT_ARRIVED,
        target_id=visit.id,
        title=f"{visit.visitor_name} has arrived",
        body=f"From {visit.company} · {location}" if visit.company else location,
    )
