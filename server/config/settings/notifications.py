"""Notification delivery."""

import os

import environ

env = environ.Env()

# The base address of a gorush server that runs with `core.sync: true`.
PUSH_RELAY_URL = env.str("PUSH_RELAY_URL", default="")
# One of gorush's `api.auth.tokens`.
PUSH_RELAY_TOKEN = env.str("PUSH_RELAY_TOKEN", default="")
# APNs delivers to the app with this bundle identifier.
PUSH_IOS_BUNDLE_ID = env.str("FOYER_BUNDLE_ID", default="app.foyer.members")

# Enqueueing fails fast while Redis is down, so no request waits; periodic scans recover the work.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
# A job that a busy worker process has prefetched cannot start on an idle one.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Up to three processes wait for outside services; see foyer.delivery.locks.
CELERY_WORKER_CONCURRENCY = max(os.cpu_count() or 0, 4)
