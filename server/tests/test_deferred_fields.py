import pytest

from foyer.tenants.models import Membership


def test_reading_deferred_field_fails_the_test(membership):
    narrow_membership = Membership.objects.only("role").get()

    with pytest.raises(pytest.fail.Exception, match="name"):
        str(narrow_membership)
