from django import forms

from foyer.console.tests.crawling import REGISTERED_MODELS, create_row, get_list_url
from foyer.news.tests.factories import PostFactory
from foyer.storage.tests.factories import StoredImageFactory, build_image_file

# A form without an audience is refused for its missing required fields.
INVALID_FIELDS = {"audience_group_ids": "invalid"}


def list_file_fields(client):
    """Return the URL and the field name of every file field on a change page."""
    file_fields = []
    for model in REGISTERED_MODELS:
        url = f"{get_list_url(model)}{create_row(model).pk}/change/"
        context = getattr(client.get(url), "context_data", {})
        form = context["adminform"].form if "adminform" in context else []
        file_fields += [
            (url, field.name) for field in form if isinstance(field.field, forms.FileField)
        ]
    return file_fields


def test_every_refused_form_asks_for_its_file_again(console_client):
    file_fields = list_file_fields(console_client)

    assert file_fields
    for url, name in file_fields:
        response = console_client.post(url, INVALID_FIELDS | {name: build_image_file()})
        assert "“image.png” wasn’t saved. Choose it again." in response.text, (url, name)


def test_refused_form_asks_to_clear_its_file_again(console_client):
    post = PostFactory(cover_image=StoredImageFactory())

    response = console_client.post(f"/admin/news/post/{post.id}/change/", {"cover-clear": "on"})

    assert "Tick Clear again." in response.text
