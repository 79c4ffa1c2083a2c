"""gunicorn reads this file from its working directory."""

import gc
import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("HTTP_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads start on demand. Most are for requests that wait at a ConcurrencyLimit; the database pool
# limits how many do work.
threads = 48


def post_worker_init(worker: object) -> None:
    """Spare the garbage collector the loaded code, and run it about once in ten requests."""
    gc.freeze()
    gc.set_threshold(5000)
