from celery import shared_task
from django.utils import timezone

from foyer.news import services
from foyer.news.models import Post
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.modules import Module


@shared_task
def announce_due_posts() -> None:
    run_for_due_tenants(
        Post,
        services.build_due_filter(timezone.now()),
        lambda tenant: services.announce_due_posts(),
        Module.NEWS,
    )
