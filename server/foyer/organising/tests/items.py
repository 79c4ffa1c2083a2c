"""Creates an item of each audience type, answers it, and reads its page."""

from foyer.events.models import Event
from foyer.events.services import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.forms.models import Form
from foyer.forms.tests.factories import FormFactory, SubmissionFactory
from foyer.knowledge.models import Article
from foyer.knowledge.tests.factories import ArticleFactory
from foyer.meetings.models import Meeting
from foyer.meetings.tests.factories import MeetingFactory, MeetingResponseFactory
from foyer.news.models import Post
from foyer.news.tests.factories import PostFactory, PostReadFactory
from foyer.tasks.assignments import create_assignment
from foyer.tasks.models import TaskAssignment

FACTORY_BY_MODEL_NAME = {
    "event": lambda ids: EventFactory(audience_group_ids=ids),
    "meeting": lambda ids: MeetingFactory(audience_group_ids=ids),
    "post": lambda ids: PostFactory(audience_group_ids=ids, is_urgent=True),
    "article": lambda ids: ArticleFactory(audience_group_ids=ids, requires_confirmation=True),
    "form": lambda ids: FormFactory(audience_group_ids=ids),
    "taskassignment": lambda ids: create_assignment({"title": "Sweep"}, group_ids=ids),
}


def create_item(model_name, group):
    return FACTORY_BY_MODEL_NAME[model_name]([group.id])


def answer_item(item, membership):
    match item:
        case Event():
            set_rsvp(membership, membership, item.id, "going")
        case Meeting():
            MeetingResponseFactory(meeting=item, membership=membership)
        case Post():
            PostReadFactory(post=item, membership=membership)
        case Article():
            item.confirmations.create(membership=membership)
        case Form():
            SubmissionFactory(form=item, membership=membership)
        case TaskAssignment():
            item.tasks.filter(membership=membership).update(done=True)


def get_url(item, suffix=""):
    return f"/admin/audience/{item._meta.model_name}/{item.id}/{suffix}"


def list_names(client, item, **query):
    return [str(member) for member in client.get(get_url(item), query).context["page"]]


def map_names(client, item):
    """Return the names on the page by status."""
    chips = client.get(get_url(item)).context["chips"]
    return {status: list_names(client, item, status=status) for status, _, count in chips if count}
