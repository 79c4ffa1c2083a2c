from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError
from django.http import Http404

from foyer.news import services
from foyer.news.tests.factories import PostFactory
from foyer.richtext.models import MAX_BODY_LENGTH
from foyer.storage.tests.factories import StoredImageFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import TenantFactory

pytestmark = pytest.mark.usefixtures("tenant")

POST_VALUES = {"title": "River closed", "body_html": "<p>Strong stream.</p>"}
INVALID_POST_CHANGES = [
    ({"title": " "}, "title"),
    ({"body_html": "<div><br></div>"}, "required"),
    ({"body_html": "x" * (MAX_BODY_LENGTH + 1)}, "at most"),
    ({"body_html": '<img src="https://example.org/a.png">'}, "picture button"),
    ({"audience_group_ids": [uuid4()]}, "audience_group_ids"),
]


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_POST_CHANGES)
def test_create_post_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_post(POST_VALUES | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_POST_CHANGES)
def test_update_post_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_post(PostFactory().id, changes)


def test_create_post_refuses_image_of_another_tenant():
    with activate_tenant(TenantFactory().id):
        image = StoredImageFactory()

    with pytest.raises(ValidationError, match="picture button"):
        services.create_post(POST_VALUES | {"body_html": f'<img src="image:{image.id}">'})


def test_update_post_of_another_tenant_raises_404():
    with activate_tenant(TenantFactory().id):
        post = PostFactory()

    with pytest.raises(Http404):
        services.update_post(post.id, POST_VALUES)
