"""Notification delivery."""

import environ

env = environ.Env()

# The base address of a gorush server that runs with `core.sync: true`.
PUSH_RELAY_URL = env.str("PUSH_RELAY_URL", default="")
# APNs delivers to the app with this bundle identifier.
PUSH_IOS_BUNDLE_ID = env.str("FOYER_BUNDLE_ID", default="app.foyer.members")

# Dotted paths by target type, because foyer.notifications sits below the domains.
NOTIFICATION_VISIBILITY_QUERIES = {
    "article": "foyer.knowledge.queries.list_visible_articles",
    "asset": "foyer.assets.queries.list_visible_assets",
    "booking": "foyer.bookings.queries.list_visible_bookings",
    "challenge": "foyer.challenges.queries.list_visible_challenges",
    "event": "foyer.events.queries.list_visible_events",
    "file": "foyer.files.queries.list_visible_files",
    "form": "foyer.forms.queries.list_visible_forms",
    "meeting": "foyer.meetings.queries.list_visible_meetings",
    "post": "foyer.news.queries.list_visible_posts",
    "task": "foyer.tasks.queries.list_visible_tasks",
    "visit": "foyer.visits.queries.list_visible_visits",
}

# Enqueueing fails fast while Redis is down, so no request waits; periodic scans recover the work.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
# A job that a busy worker process has prefetched cannot start on an idle one.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
