import pytest

from foyer.core.pagination import PAGE_SIZE
from foyer.knowledge.tests.factories import ArticleFactory, CategoryFactory
from foyer.storage.tests.factories import StoredImageFactory
from foyer.tenants.tests.factories import GroupFactory


@pytest.fixture
def hidden_article(tenant):
    return ArticleFactory(audience_group_ids=[GroupFactory().id])


def list_values(client, path, field_name):
    return [result[field_name] for result in client.get(path).json()["results"]]


def test_categories_follow_their_order(member_client):
    ArticleFactory(category=CategoryFactory(name="Alpha", order=2))
    ArticleFactory(category=CategoryFactory(name="Omega", order=1))

    assert list_values(member_client, "/categories", "name") == ["Omega", "Alpha"]


def test_count_excludes_hidden_article(member_client, hidden_article):
    ArticleFactory.create_batch(2, category=hidden_article.category)

    assert list_values(member_client, "/categories", "articleCount") == [2]


def test_category_without_visible_article_is_not_listed(member_client, hidden_article):
    assert list_values(member_client, "/categories", "name") == []


def test_category_without_visible_article_returns_404(member_client, hidden_article):
    response = member_client.get(f"/categories/{hidden_article.category_id}/articles")

    assert response.status_code == 404


def test_category_lists_its_visible_articles_by_title(member_client, hidden_article):
    category = hidden_article.category
    ArticleFactory(category=category, title="Parking")
    ArticleFactory(category=category, title="Guests")
    ArticleFactory(title="Other category")

    titles = list_values(member_client, f"/categories/{category.id}/articles", "title")

    assert titles == ["Guests", "Parking"]


def test_next_url_returns_remaining_articles(member_client):
    category = ArticleFactory(title="Zebra").category
    ArticleFactory.create_batch(PAGE_SIZE, category=category)

    next_url = member_client.get(f"/categories/{category.id}/articles").json()["next"]

    assert list_values(member_client, next_url, "title") == ["Zebra"]


def test_hidden_article_detail_returns_404(member_client, hidden_article):
    assert member_client.get(f"/articles/{hidden_article.id}").status_code == 404


def test_detail_signs_image_sources(member_client):
    article = ArticleFactory(body_html=f'<img src="image:{StoredImageFactory().id}">')

    body_html = member_client.get(f"/articles/{article.id}").json()["bodyHtml"]

    assert body_html.startswith('<img src="http://testserver/images/')


@pytest.mark.parametrize(
    "path", ["/categories", "/categories/{0.category_id}/articles", "/articles/{0.id}"]
)
def test_request_runs_two_queries(member_client, django_assert_num_queries, path):
    articles = ArticleFactory.create_batch(3, category=CategoryFactory())

    with django_assert_num_queries(2):
        member_client.get(path.format(articles[0]))
