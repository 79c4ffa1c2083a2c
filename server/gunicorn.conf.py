"""gunicorn reads this file from its working directory."""

import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("HTTP_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep a worker responsive while a request waits for SMTP or storage.
threads = 4
