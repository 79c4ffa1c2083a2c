from unittest.mock import Mock

import pytest

from foyer.delivery.jobs import send_due_reminders
from foyer.reminders import scan
from foyer.tenants.scope import activate_tenant


@pytest.fixture
def scan_at(time_machine, monkeypatch):
    """Return a function that scans at a time and returns each notification's `should_deliver`."""
    save_notifications = Mock(wraps=scan.save_notifications)
    monkeypatch.setattr(scan, "save_notifications", save_notifications)

    def run_scan(timestamp):
        time_machine.move_to(timestamp, tick=False)
        save_notifications.reset_mock()
        with activate_tenant(None):
            send_due_reminders()
        return [call.kwargs["should_deliver"] for call in save_notifications.call_args_list]

    return run_scan
