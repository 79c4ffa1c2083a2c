from foyer.delivery.tests.entries import get_bell_entry
from foyer.knowledge.models import Article, Category
from foyer.knowledge.tests.factories import ArticleFactory, CategoryFactory
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory


def test_category_is_created(console_client):
    console_client.post("/admin/knowledge/category/add/", {"name": "Policies", "order": 3})

    assert Category.objects.get(name="Policies").order == 3


def test_category_is_reordered_in_the_list(console_client):
    row = {"form-0-id": CategoryFactory().id, "form-0-order": 7}
    formset = {"form-TOTAL_FORMS": 1, "form-INITIAL_FORMS": 1, "_save": "Save"}

    console_client.post("/admin/knowledge/category/", formset | row)

    assert Category.objects.get().order == 7


def test_category_with_articles_cannot_be_deleted(console_client):
    category = ArticleFactory().category

    console_client.post(f"/admin/knowledge/category/{category.id}/delete/", {"post": "yes"})

    assert Category.objects.get() == category


def test_new_article_notifies_its_audience(console_client):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])

    console_client.post(
        "/admin/knowledge/article/add/",
        {
            "title": "Parking",
            "category": CategoryFactory().id,
            "body_html": "<div>Behind the clubhouse.</div>",
            "audience_group_ids": [group.id],
            "notify_members": "on",
        },
    )

    record = get_bell_entry()
    assert (record.membership, record.target_id) == (group_member, Article.objects.get().id)


def test_article_is_deleted(console_client):
    console_client.post(f"/admin/knowledge/article/{ArticleFactory().id}/delete/", {"post": "yes"})

    assert not Article.objects.exists()
