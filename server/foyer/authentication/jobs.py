from celery import shared_task

from foyer.accounts.services import delete_expired_device_sessions
from foyer.authentication.codes import delete_expired_codes


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_device_sessions()
