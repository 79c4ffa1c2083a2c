"""Every table is tenant-owned and fails closed, unless it is listed here."""

import pytest
from django.apps import apps
from django.conf import settings

from foyer.tenants.models import TenantModel
from foyer.tenants.scope import TenantScopeError

GLOBAL_MODEL_LABELS = {
    "accounts.DeviceSession",
    "accounts.User",
    "authentication.SignInCode",
    "feedback.Feedback",
    "mail.OutgoingMail",
    "notifications.PushToken",
    "privacy.DeletionRequest",
    "reminders.ScheduledReminder",
    "tenants.PlatformKey",
    "tenants.Tenant",
}
UNSCOPED_MANAGER_CALLERS = {
    "authentication/invitations.py",
    "tenants/authentication.py",
    "tenants/queries.py",
}

TENANT_OWNED_MODELS = [
    model
    for model in apps.get_models(include_auto_created=True)
    if model.__module__.startswith("foyer.")
    and model._meta.concrete_model._meta.label not in GLOBAL_MODEL_LABELS
]


@pytest.mark.parametrize("model", TENANT_OWNED_MODELS)
def test_unlisted_model_inherits_tenant_model(model):
    assert issubclass(model, TenantModel)


@pytest.mark.django_db
@pytest.mark.parametrize("model", TENANT_OWNED_MODELS)
def test_query_without_scope_raises(model):
    with pytest.raises(TenantScopeError):
        model._default_manager.count()


def test_only_listed_modules_use_unscoped_manager():
    source_directory = settings.BASE_DIR / "foyer"
    callers = {
        path.relative_to(source_directory).as_posix()
        for path in source_directory.rglob("*.py")
        if path.parent.name != "tests" and ".unscoped" in path.read_text()
    }

    assert callers <= UNSCOPED_MANAGER_CALLERS
