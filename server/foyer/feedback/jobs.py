from celery import shared_task

from foyer.feedback.mail import send_pending_emails
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.scope import activate_tenant


@shared_task
def email_tenant_feedback(tenant_id: str) -> None:
    with activate_tenant(tenant_id):
        send_pending_emails()


@shared_task
def email_pending_feedback() -> None:
    """Send what a broker or SMTP outage left behind."""
    run_for_each_tenant(lambda tenant: send_pending_emails())
