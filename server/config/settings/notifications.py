"""Notification delivery."""

import environ

PUSH_RELAY_URL = environ.Env().str("PUSH_RELAY_URL", default="")
