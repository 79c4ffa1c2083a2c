"""What e-mails and public pages say about the app and its operator."""

from email.utils import parseaddr
from importlib.resources import files

import environ

env = environ.Env()

APP_NAME = env.str("FOYER_APP_NAME", default="") or "Foyer"
APP_STORE_URL = env.str("APP_STORE_URL", default="")
GOOGLE_PLAY_URL = env.str("GOOGLE_PLAY_URL", default="")

sender_name, sender_email = parseaddr(env.str("DEFAULT_FROM_EMAIL", default="foyer@example.org"))
OPERATOR_NAME = env.str("OPERATOR_NAME", default="") or sender_name or APP_NAME
OPERATOR_EMAIL = env.str("OPERATOR_EMAIL", default="") or sender_email

# The app's typeface, served by this server so that a public page contacts no third party.
STATICFILES_DIRS = [("fonts", str(files("fontpkg_manrope") / "files"))]
