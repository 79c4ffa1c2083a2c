from functools import partial

from dev.demo.organisations import DemoOrganisation
from foyer.feedback.models import Feedback, FeedbackChannel

# The answered message, its reply and an open message, by organisation key.
MESSAGES = {
    "club": (
        "The showers were cold again after training.",
        "Thanks for telling us. The boiler has a new thermostat.",
        "Could we have a second rack for bikes?",
    ),
    "workplace": (
        "The screen in the boardroom loses its signal every few minutes.",
        "It was the cable. There’s a new one, and a spare in the drawer.",
        "Could we order oat milk for the kitchen?",
    ),
}


def seed_feedback(organisation: DemoOrganisation) -> None:
    if organisation.key not in MESSAGES:
        return
    answered_message, reply, open_message = MESSAGES[organisation.key]
    create_feedback = partial(
        Feedback.objects.create, tenant=organisation.tenant, channel=FeedbackChannel.ORGANISATION
    )
    create_feedback(
        user=organisation.accounts["alex"].user,
        message=answered_message,
        created_at=organisation.get_local_time(-6, "20:05"),
        reply=reply,
        replied_at=organisation.get_local_time(-4, "09:40"),
        is_handled=True,
    )
    create_feedback(
        user=organisation.background_members[2].user,
        message=open_message,
        created_at=organisation.get_local_time(-1, "12:30"),
    )
