"""The club's junior squad, with its leader, guardians, events and a consent form."""

from django.utils.text import slugify

from dev.demo.event_data import DemoDuty, DemoEvent
from dev.demo.events import build_dates, build_rsvps, seed_duty
from dev.demo.forms import FormDefinitions, create_forms
from dev.demo.organisations import DemoOrganisation, build_membership
from foyer.events.models import Event, Rsvp
from foyer.events.recurrence import Pattern
from foyer.forms.models import FieldFormat, FieldKind
from foyer.tenants.models import Group, Guardianship, Leadership, Membership

SQUAD_NAME = "Junior squad"
GUARDIAN_ACCOUNT_KEY = "nina"
LEADER_ACCOUNT_KEY = "priya"
# The juniors by guardian. The account of GUARDIAN_ACCOUNT_KEY also answers for the last two.
JUNIOR_NAMES = {
    "Grace Adeyemi": ["Femi Adeyemi", "Tola Adeyemi"],
    "Paul Novak": ["Ida Novak"],
    "Rosa Quinn": ["Leo Quinn"],
    "Yusuf Demir": ["Selin Demir"],
    "Erik Berg": ["Maja Berg", "Jonas Berg"],
}
TRAINING = DemoEvent(
    "Junior training",
    "Skills and games on the water. Bring a change of clothes and a water bottle.",
    "Main pontoon",
    3,
    "17:00",
    capacity=10,
    group_names=(SQUAD_NAME,),
    duties=(DemoDuty("Help on the bank", 2),),
    pattern=Pattern.WEEKLY,
    weekday_offsets=(0,),
)
CAPSIZE_DRILL = DemoEvent(
    "Junior capsize drill",
    "Every junior does this once a year, in the warm. Bring a T-shirt to swim in.",
    "Riverside Leisure Centre, Mill Lane",
    6,
    "10:00",
    duration_min=60,
    capacity=6,
    group_names=(SQUAD_NAME,),
)
CONSENT_FORM: FormDefinitions = {
    "Junior regatta consent": (
        "We need one for each junior who races this spring.",
        [
            ("phone", "Emergency phone number", FieldKind.TEXT, True),
            ("medical", "Anything the coaches should know?", FieldFormat.LONG_TEXT, False),
            ("consent", "My child can swim 50 metres and may race", FieldFormat.CHECKBOX, True),
        ],
    ),
}


def seed_juniors(organisation: DemoOrganisation, email_tag: str) -> list[Membership]:
    values = {"status": Membership.Status.ACTIVE, "group_ids": [organisation.groups[SQUAD_NAME].id]}
    guardians, juniors, links = [], [], []
    for guardian_name, junior_names in JUNIOR_NAMES.items():
        guardian = build_membership(
            f"{slugify(guardian_name)}@example.org", guardian_name, email_tag
        )
        guardian.is_guardian_only = True
        dependants = [Membership(name=name, **values) for name in junior_names]
        guardians.append(guardian)
        juniors += dependants
        links += [Guardianship(guardian=guardian, dependant=junior) for junior in dependants]
    account = organisation.accounts[GUARDIAN_ACCOUNT_KEY]
    links += [Guardianship(guardian=account, dependant=junior) for junior in juniors[-2:]]
    Membership.objects.bulk_create([*guardians, *juniors])
    Guardianship.objects.bulk_create(links)
    return juniors


def seed_squad_event(
    organisation: DemoOrganisation, demo_event: DemoEvent, juniors: list[Membership]
) -> None:
    """`juniors` have replied to the first date, in that order."""
    dates = build_dates(organisation, demo_event)
    first = dates[0]
    first.accepted_count = len(juniors[: first.capacity])
    first.waitlist_count = len(juniors) - first.accepted_count
    Event.objects.bulk_create(dates)
    Rsvp.objects.bulk_create(build_rsvps(first, juniors))
    for demo_duty in demo_event.duties:
        seed_duty(organisation, demo_duty, dates)


def seed_families(organisation: DemoOrganisation, email_tag: str) -> None:
    if GUARDIAN_ACCOUNT_KEY not in organisation.accounts:
        return
    squad = organisation.groups[SQUAD_NAME] = Group.objects.create(name=SQUAD_NAME)
    Leadership.objects.create(membership=organisation.accounts[LEADER_ACCOUNT_KEY], group=squad)
    juniors = seed_juniors(organisation, email_tag)
    seed_squad_event(organisation, TRAINING, juniors[:-1])
    seed_squad_event(organisation, CAPSIZE_DRILL, juniors)
    due_on = organisation.get_local_time(9, "12:00").date()
    create_forms(CONSENT_FORM, audience_group_ids=[squad.id], due_on=due_on)
