from django.db.models import QuerySet

from foyer.accounts.models import User
from foyer.feedback.models import Feedback
from foyer.tenants.models import Membership
from foyer.tenants.scope import ActiveTenantId


def list_organisation_feedback() -> QuerySet[Feedback]:
    return Feedback.objects.filter(tenant_id=ActiveTenantId())


def list_app_maker_feedback() -> QuerySet[Feedback]:
    return Feedback.objects.filter(tenant=None)


def list_own_feedback(membership: Membership) -> QuerySet[Feedback]:
    """Return what the member sent to the active tenant or to the app maker."""
    feedback = list_organisation_feedback() | list_app_maker_feedback()
    return feedback.filter(user_id=membership.user_id)


def list_user_feedback(user: User) -> QuerySet[Feedback]:
    """Return all that the user sent, oldest first. Neither this nor `message` needs a scope."""
    return Feedback.objects.filter(user=user).order_by("created_at")
