"""gunicorn reads this file from its working directory."""

import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("HTTP_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each ConcurrencyLimit (SMTP 6, storage 6, exports 2, push relay 2) leaves the rest for the API.
threads = 24
