import re

from django.conf import settings


def list_link_paths(email, first_segment):
    """Return the paths of the links in the text of `email` that start with `first_segment`."""
    return re.findall(rf"{re.escape(settings.PUBLIC_URL)}(/{first_segment}\S+)", email.body)
