"""gunicorn reads this file from its working directory."""

import gc
import os
import random
import sys
from typing import Any

wsgi_app = "config.wsgi:application"
bind = os.environ.get("HTTP_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads start on demand. Most are for requests that wait at a ConcurrencyLimit; the database pool
# limits how many do work.
threads = 48


def pre_fork(arbiter: Any, worker: Any) -> None:
    """Give `worker` a core that no other has, at random so that servers on one host spread out."""
    cores = os.sched_getaffinity(0) if sys.platform == "linux" else set()
    free_cores = cores - {sibling.core for sibling in arbiter.WORKERS.values()}
    worker.core = random.choice(list(free_cores)) if free_cores else None


def post_fork(arbiter: Any, worker: Any) -> None:
    """Threads hand over the GIL at every query, which costs far less within one core."""
    if worker.core is not None:
        os.sched_setaffinity(0, {worker.core})


def post_worker_init(worker: Any) -> None:
    """Spare the garbage collector the loaded code, and run it about once in ten requests."""
    gc.freeze()
    gc.set_threshold(5000)
