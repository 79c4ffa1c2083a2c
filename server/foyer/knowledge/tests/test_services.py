from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError

from foyer.core.errors import ConflictError
from foyer.knowledge import services
from foyer.knowledge.tests.factories import ArticleFactory, CategoryFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import TenantFactory

pytestmark = pytest.mark.usefixtures("tenant")

INVALID_CATEGORY_CHANGES = [({"name": ""}, "name"), ({"order": 2**31}, "order")]
INVALID_ARTICLE_CHANGES = [
    ({"title": ""}, "title"),
    ({"body_html": "<p></p>"}, "body_html"),
    ({"category": None}, "category"),
    ({"audience_group_ids": [uuid4()]}, "audience_group_ids"),
]


def build_article_values():
    return {"title": "Parking", "body_html": "<p>At the back.</p>", "category": CategoryFactory()}


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_CATEGORY_CHANGES)
def test_create_category_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_category({"name": "Policies"} | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_CATEGORY_CHANGES)
def test_update_category_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_category(CategoryFactory().id, changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_ARTICLE_CHANGES)
def test_create_article_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_article(build_article_values() | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_ARTICLE_CHANGES)
def test_update_article_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_article(ArticleFactory().id, changes)


def test_update_article_refuses_category_of_another_tenant():
    with activate_tenant(TenantFactory().id):
        category = CategoryFactory()

    with pytest.raises(ValidationError, match="category"):
        services.update_article(ArticleFactory().id, {"category": category})


def test_delete_category_refuses_one_with_articles():
    with pytest.raises(ConflictError, match="in_use"):
        services.delete_category(ArticleFactory().category_id)
