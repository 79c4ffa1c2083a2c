from datetime import datetime, time
from zoneinfo import ZoneInfo

from foyer.notifications.models import PushToken
from foyer.tenants.models import Tenant


def is_in_daily_period(local_time: time, start: time, end: time) -> bool:
    """`end` is exclusive. A period with `end` before `start` crosses midnight."""
    if start <= end:
        return start <= local_time < end
    return local_time >= start or local_time < end


def is_in_quiet_hours(token: PushToken, tenant: Tenant, now: datetime) -> bool:
    """Use the zone that the token's device last reported, or else that of `tenant`."""
    user = token.user
    local_time = now.astimezone(ZoneInfo(token.device_session.time_zone or tenant.time_zone)).time()
    return user.has_quiet_hours and is_in_daily_period(
        local_time, user.quiet_hours_start, user.quiet_hours_end
    )
