from django.db.models import Q, QuerySet

from foyer.accounts.models import User
from foyer.feedback.models import AppMakerFeedback, Feedback
from foyer.tenants.models import Membership


def list_organisation_feedback() -> QuerySet[Feedback]:
    return Feedback.objects.filter(tenant__in_scope=True)


def list_app_maker_feedback() -> QuerySet[AppMakerFeedback]:
    return AppMakerFeedback.objects.filter(tenant=None)


def list_own_feedback(membership: Membership) -> QuerySet[Feedback]:
    """Return what the member sent to this organisation or to the app maker."""
    has_recipient = Q(tenant_id=membership.tenant_id) | Q(tenant=None)
    return Feedback.objects.filter(has_recipient, user=membership.get_user())


def list_visible_feedback(membership: Membership) -> QuerySet[Feedback]:
    """Return what the member sent to this organisation, which can answer it."""
    return list_organisation_feedback().filter(user__memberships=membership)


def list_user_feedback(user: User) -> QuerySet[Feedback]:
    """Return all that the user sent, oldest first. Neither this nor `message` needs a scope."""
    return Feedback.objects.filter(user=user).order_by("created_at")
