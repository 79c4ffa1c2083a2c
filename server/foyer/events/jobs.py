from celery import shared_task
from django.utils import timezone

from foyer.events.models import Event, Rsvp
from foyer.events.reminders import build_due_filter, send_tenant_reminders
from foyer.events.reply_reminders import build_reply_due_filter, send_reply_reminders
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.modules import Module


@shared_task
def send_due_reminders() -> None:
    now = timezone.now()
    run_for_due_tenants(
        Rsvp, build_due_filter(now), lambda tenant: send_tenant_reminders(), Module.EVENTS
    )
    run_for_due_tenants(
        Event, build_reply_due_filter(now), lambda tenant: send_reply_reminders(), Module.EVENTS
    )
