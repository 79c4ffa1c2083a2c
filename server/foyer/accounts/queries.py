from foyer.accounts.models import User
from foyer.core.locales import ClientLocale


def get_latest_client_locale(user: User) -> ClientLocale:
    """Return what the user's most recently active device has reported."""
    sessions = user.device_sessions.exclude(language_tag="", time_zone="")
    session = sessions.order_by("refreshed_at").last()
    return session.client_locale if session else ClientLocale()
