from foyer.accounts.models import User
from foyer.core.locales import ClientLocale


def get_latest_client_locale(user: User) -> ClientLocale:
    """Return what the user's most recently active device has reported, also after a sign-out.

    Runs no query if `device_sessions` is prefetched.
    """
    if sessions := [row for row in user.device_sessions.all() if any(row.client_locale)]:
        return max(sessions, key=lambda session: session.refreshed_at).client_locale
    return ClientLocale(user.language_tag, user.time_zone)
