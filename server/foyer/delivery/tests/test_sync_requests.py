import pytest

from foyer.members.families import set_guardians
from foyer.notifications.tests.factories import PushTokenFactory
from foyer.tenants.tests.factories import create_dependant


@pytest.mark.parametrize("platform", ["android", "ios"])
def test_former_guardian_gets_silent_sync_request(
    membership, relay, platform, django_capture_on_commit_callbacks
):
    PushTokenFactory(user=membership.user, platform=platform)

    with django_capture_on_commit_callbacks(execute=True):
        set_guardians(create_dependant(membership).id, [])

    [notification] = relay.accepted_notifications
    assert not {"title", "message", "sound"} & notification.keys()
    assert "isSyncRequest" in notification["data"]["body"]
