from itertools import product

import pytest

from foyer.events.services import set_rsvp
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.organising.audiences.counts import count_current_statuses
from foyer.organising.audiences.types import AUDIENCE_TYPES
from foyer.organising.tests.items import FACTORY_BY_MODEL_NAME, answer_item, create_item
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory


@pytest.fixture
def build_audience(tenant):
    actor = MembershipFactory(role="admin")
    return lambda item: AUDIENCE_TYPES[item._meta.model_name](actor, item)


@pytest.fixture
def count_statuses(build_audience):
    return lambda item: +count_current_statuses([build_audience(item)])[item.id]


def test_counts_equal_those_of_each_audience_page(build_audience, group, add_member):
    ada = add_member("Ada")
    add_member("Invited", status="invited")
    add_member("Removed", status="removed")
    add_member("Guardian only", is_guardian_only=True)
    for guardian in [ada, MembershipFactory(status="invited")]:
        GuardianshipFactory(guardian=guardian, dependant=add_member("Child", user=None))
    audiences = []
    for name, group_ids in product(["event", "meeting", "form", "article"], [[], [group.id]]):
        answered_item, other_item = (FACTORY_BY_MODEL_NAME[name](group_ids) for _ in range(2))
        answer_item(answered_item, ada)
        audiences += map(build_audience, [answered_item, other_item])

    expected_counts = {audience.item.id: audience.count_statuses() for audience in audiences}
    assert count_current_statuses(audiences) == expected_counts


def test_two_submissions_of_one_member_count_once(count_statuses, group, add_member):
    form = create_item("form", group)
    SubmissionFactory.create_batch(2, form=form, membership=add_member("Ada"))
    add_member("Bo")

    assert count_statuses(form) == {"done": 1, "pending": 1}


def test_answer_from_outside_the_audience_is_not_counted(count_statuses, group, add_member):
    form = create_item("form", group)
    answer_item(form, MembershipFactory())
    add_member("Bo")

    assert count_statuses(form) == {"pending": 1}


@pytest.mark.parametrize("changes", [{"status": "removed"}, {"is_guardian_only": True}])
def test_item_for_everyone_omits_answer_of_ineligible_member(count_statuses, add_member, changes):
    form, ada = FormFactory(), add_member("Ada")
    answer_item(form, ada)

    Membership.objects.filter(id=ada.id).update(**changes)

    assert "done" not in count_statuses(form)


def test_reply_for_an_unreachable_dependant_leaves_pending_unchanged(
    count_statuses, group, add_member
):
    event, dependant = create_item("event", group), add_member("Child", user=None)
    GuardianshipFactory(guardian=MembershipFactory(status="invited"), dependant=dependant)
    add_member("Bo")

    set_rsvp(dependant, dependant, event.id, "going")

    assert count_statuses(event) == {"going": 1, "pending": 1}
