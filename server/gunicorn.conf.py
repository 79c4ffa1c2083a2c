"""gunicorn reads this file from its working directory."""

import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("HTTP_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each ConcurrencyLimit (6 for SMTP, 6 for storage, 2 for exports) leaves the rest for the API.
threads = 24
