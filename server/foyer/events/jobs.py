from celery import shared_task
from django.utils import timezone

from foyer.events.models import Event
from foyer.events.reply_reminders import build_reply_due_filter, send_reply_reminders
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.modules import Module


@shared_task
def send_due_reply_reminders() -> None:
    is_due = build_reply_due_filter(timezone.now())
    run_for_due_tenants(Event, is_due, lambda tenant: send_reply_reminders(), Module.EVENTS)
