from dataclasses import dataclass
from random import Random

from dev.demo.organisations import DemoOrganisation
from foyer.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant, EntrySource


@dataclass(frozen=True)
class DemoChallenge:
    title: str
    description: str
    metric: str
    first_day_offset: int
    last_day_offset: int
    daily_value_range: tuple[int, int]
    background_member_count: int
    account_keys: tuple[str, ...] = ()
    source: str = EntrySource.MANUAL
    unit: str = ""


CHALLENGES = {
    "club": [
        DemoChallenge(
            "Thirty-day step-up",
            "Every step counts, on the towpath or off it. The winner picks the next club supper.",
            "steps",
            first_day_offset=-11,
            last_day_offset=18,
            daily_value_range=(3000, 13000),
            background_member_count=7,
            account_keys=("alex", "priya", "tomas"),
            source=EntrySource.HEALTH_CONNECT,
        ),
        DemoChallenge(
            "Plank club",
            "Hold a plank each day and log your longest.",
            "custom",
            first_day_offset=-4,
            last_day_offset=9,
            daily_value_range=(45, 200),
            background_member_count=3,
            account_keys=("alex",),
            unit="seconds",
        ),
        DemoChallenge(
            "Source to sea",
            "Row, run or ride the length of the Thames in six weeks.",
            "distance_m",
            first_day_offset=-3,
            last_day_offset=38,
            daily_value_range=(2000, 14000),
            background_member_count=6,
            account_keys=("priya",),
        ),
        DemoChallenge(
            "Training camp week",
            "Every minute of training counts, on land or on the water.",
            "active_minutes",
            first_day_offset=-30,
            last_day_offset=-24,
            daily_value_range=(30, 150),
            background_member_count=3,
            account_keys=("alex",),
        ),
    ],
    "workplace": [
        DemoChallenge(
            "Walk to work fortnight",
            "Get off a stop early and see how far it takes you.",
            "steps",
            first_day_offset=-5,
            last_day_offset=8,
            daily_value_range=(4000, 12000),
            background_member_count=6,
            account_keys=("alex",),
        ),
    ],
}


def seed_challenge(organisation: DemoOrganisation, demo_challenge: DemoChallenge) -> None:
    day_offsets = range(demo_challenge.first_day_offset, demo_challenge.last_day_offset + 1)
    days = [organisation.get_local_time(offset, "12:00").date() for offset in day_offsets]
    past_days = days[: -demo_challenge.first_day_offset]
    challenge = Challenge.objects.create(
        title=demo_challenge.title,
        description=demo_challenge.description,
        metric=demo_challenge.metric,
        unit=demo_challenge.unit,
        starts_on=days[0],
        ends_on=days[-1],
    )
    memberships = [organisation.accounts[key] for key in demo_challenge.account_keys]
    memberships += organisation.background_members[: demo_challenge.background_member_count]
    # Seeded, so that every copy of the demo has the same leaderboard.
    generator = Random(demo_challenge.title)
    participants, entries = [], []
    for membership in memberships:
        member_entries = [
            ChallengeEntry(
                challenge=challenge,
                membership=membership,
                day=day,
                value=generator.randint(*demo_challenge.daily_value_range),
                source=demo_challenge.source,
            )
            for day in past_days
        ]
        entries += member_entries
        participants.append(
            ChallengeParticipant(
                challenge=challenge,
                membership=membership,
                total=sum(entry.value for entry in member_entries),
                is_sync_enabled=demo_challenge.source == EntrySource.HEALTH_CONNECT,
            )
        )
    ChallengeParticipant.objects.bulk_create(participants)
    ChallengeEntry.objects.bulk_create(entries)


def seed_challenges(organisation: DemoOrganisation) -> None:
    for demo_challenge in CHALLENGES[organisation.key]:
        seed_challenge(organisation, demo_challenge)
