from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.core.pagination import PAGE_SIZE
from foyer.news.models import PostRead
from foyer.news.tests.factories import PostFactory, PostReadFactory
from foyer.storage.tests.factories import StoredImageFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, TenantFactory


def create_future_post():
    return PostFactory(published_at=timezone.now() + timedelta(hours=1))


def create_other_group_post():
    return PostFactory(audience_group_ids=[GroupFactory().id])


def create_other_tenant_post():
    with activate_tenant(TenantFactory().id):
        return PostFactory()


@pytest.fixture(params=[create_future_post, create_other_group_post, create_other_tenant_post])
def hidden_post(request, tenant):
    return request.param()


def get_unread_count(client):
    return client.get("/posts").json()["unreadCount"]


def test_list_is_newest_first(member_client):
    PostFactory(title="Newer")
    PostFactory(title="Older", published_at=timezone.now() - timedelta(days=1))

    results = member_client.get("/posts").json()["results"]

    assert [post["title"] for post in results] == ["Newer", "Older"]


def test_unread_count_covers_all_pages(member_client):
    PostFactory.create_batch(PAGE_SIZE + 1)

    assert get_unread_count(member_client) == PAGE_SIZE + 1


def test_next_url_returns_oldest_post(member_client):
    posts = PostFactory.create_batch(PAGE_SIZE + 1)

    second_page = member_client.get(member_client.get("/posts").json()["next"]).json()

    assert [post["id"] for post in second_page["results"]] == [str(posts[0].id)]


def test_list_runs_three_queries(member_client, django_assert_num_queries):
    PostFactory.create_batch(PAGE_SIZE + 1, cover_image=StoredImageFactory())

    with django_assert_num_queries(3):
        member_client.get("/posts")


def test_cover_url_serves_the_image(member_client):
    PostFactory(cover_image=StoredImageFactory(content=b"cover"))

    [post] = member_client.get("/posts").json()["results"]

    assert member_client.get(post["coverImage"]["url"]).getvalue() == b"cover"


def test_detail_body_is_sanitised(member_client):
    post = PostFactory(body_html='<p onclick="alert(1)">Text</p><script>alert(2)</script>')

    assert member_client.get(f"/posts/{post.id}").json()["bodyHtml"] == "<p>Text</p>"


def test_reading_one_of_three_posts_leaves_two_unread(member_client):
    posts = PostFactory.create_batch(3)

    member_client.post(f"/posts/{posts[0].id}/read")

    assert get_unread_count(member_client) == 2


def test_repeated_read_returns_204(member_client, membership):
    post = PostReadFactory(membership=membership).post

    response = member_client.post(f"/posts/{post.id}/read")

    assert response.status_code == 204


def test_repeated_read_keeps_one_row(member_client, membership):
    post = PostReadFactory(membership=membership).post

    member_client.post(f"/posts/{post.id}/read")

    assert PostRead.objects.count() == 1


def test_read_by_other_member_leaves_post_unread(member_client):
    post = PostReadFactory().post

    assert member_client.get(f"/posts/{post.id}").json()["isRead"] is False


def test_read_all_clears_unread_count(member_client, membership):
    PostFactory.create_batch(2)
    PostReadFactory(membership=membership)

    member_client.post("/posts/read-all")

    assert get_unread_count(member_client) == 0


def test_read_all_skips_hidden_post(member_client, hidden_post):
    member_client.post("/posts/read-all")

    assert not PostRead.objects.exists()


def test_hidden_post_is_not_listed_or_counted(member_client, hidden_post):
    assert member_client.get("/posts").json() == {"results": [], "next": None, "unreadCount": 0}


def test_hidden_post_detail_returns_404(member_client, hidden_post):
    assert member_client.get(f"/posts/{hidden_post.id}").status_code == 404


def test_reading_hidden_post_returns_404(member_client, hidden_post):
    assert member_client.post(f"/posts/{hidden_post.id}/read").status_code == 404
