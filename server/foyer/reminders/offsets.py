from datetime import timedelta

OFFSETS_MIN = (15, 60, 1440)
MAX_OFFSET = timedelta(minutes=max(OFFSETS_MIN))
# The stored offset of a reminder that is switched off.
NO_REMINDER = 0


def resolve_offset(
    stored_offset_min: int | None, default_offset_min: int | None, lead_time: timedelta
) -> int | None:
    """Return the offset of a plan that was made `lead_time` before its start, or None for off.

    Without a stored offset, that is the default, or the longest shorter one that was still ahead.
    """
    if stored_offset_min is not None:
        return None if stored_offset_min == NO_REMINDER else stored_offset_min
    if default_offset_min is None:
        return None
    offsets_min = [
        offset_min
        for offset_min in OFFSETS_MIN
        if offset_min <= default_offset_min and timedelta(minutes=offset_min) < lead_time
    ]
    return max(offsets_min, default=None)
