from foyer.console.admin_forms import *  # noqa: F403
