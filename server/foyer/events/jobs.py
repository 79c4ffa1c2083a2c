from celery import shared_task

from foyer.events.reminders import send_tenant_reminders
from foyer.events.reply_reminders import send_reply_reminders
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.modules import Module


@shared_task
def send_due_reminders() -> None:
    run_for_each_tenant(lambda tenant: send_tenant_reminders(), Module.EVENTS)
    run_for_each_tenant(lambda tenant: send_reply_reminders(), Module.EVENTS)
