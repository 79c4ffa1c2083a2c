import pytest
from django.utils import timezone

from foyer.knowledge.tests.factories import ArticleFactory
from foyer.news.tests.factories import PostFactory
from foyer.richtext.jobs import delete_unused_images
from foyer.richtext.services import UNUSED_IMAGE_RETENTION
from foyer.storage.models import StoredImage
from foyer.storage.tests.factories import StoredImageFactory
from foyer.tenants.scope import activate_tenant


@pytest.fixture
def old_image(tenant):
    return StoredImageFactory(created_at=timezone.now() - UNUSED_IMAGE_RETENTION)


def run_job():
    with activate_tenant(None):
        delete_unused_images()


def test_unused_image_is_deleted(old_image, media_root, django_capture_on_commit_callbacks):
    PostFactory()

    with django_capture_on_commit_callbacks(execute=True):
        run_job()

    assert not StoredImage.objects.exists()
    assert not (media_root / old_image.storage_key).exists()


def test_recent_upload_is_kept(tenant):
    image = StoredImageFactory()

    run_job()

    assert StoredImage.objects.get() == image


def test_cover_is_kept(old_image):
    PostFactory(cover_image=old_image)

    run_job()

    assert StoredImage.objects.get() == old_image


def test_image_in_article_is_kept(old_image):
    ArticleFactory(body_html=f'<img src="image:{old_image.id}">')

    run_job()

    assert StoredImage.objects.get() == old_image
