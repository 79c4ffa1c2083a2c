from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from foyer.delivery.tests.entries import get_bell_entry
from foyer.news.models import Post
from foyer.news.tests.factories import PostFactory, PostReadFactory
from foyer.notifications.models import NotificationRecord
from foyer.storage.models import StoredImage
from foyer.storage.tests.factories import StoredImageFactory, build_image_file

UPLOAD_URL = "/admin/news/post/images/"


def submit_post(client, post=None, **fields):
    url = f"/admin/news/post/{post.id}/change/" if post else "/admin/news/post/add/"
    defaults = {
        "title": "River closed",
        "body_html": "<div>Strong stream.</div>",
        "published_at_0": "2020-07-01",
        "published_at_1": "09:00",
    }
    return client.post(url, defaults | fields)


def get_form(response):
    return response.context["adminform"].form


def test_notify_members_sends_title_and_excerpt(console_client):
    submit_post(console_client, notify_members="on")

    record = get_bell_entry()
    assert (record.title, record.body) == ("River closed", "Strong stream.")


def test_edit_updates_search_text(console_client):
    submit_post(console_client, PostFactory())

    assert Post.objects.get().body_text == "Strong stream."


def test_edit_has_no_recipients(console_client):
    submit_post(console_client, PostFactory())

    assert not NotificationRecord.objects.exists()


def test_form_of_scheduled_post_keeps_notify_members_on(console_client):
    submit_post(console_client, published_at_0="2199-01-01", notify_members="on")

    response = console_client.get(f"/admin/news/post/{Post.objects.get().id}/change/")

    assert get_form(response)["notify_members"].value() is True


def test_cover_is_stored(console_client):
    submit_post(console_client, cover=build_image_file((80, 40)))

    assert Post.objects.get().cover_image.width == 80


def test_edit_keeps_cover(console_client):
    post = PostFactory(cover_image=StoredImageFactory())

    submit_post(console_client, post)

    assert Post.objects.get(title="River closed").cover_image == post.cover_image


def test_clear_removes_cover(console_client):
    post = PostFactory(cover_image=StoredImageFactory())

    submit_post(console_client, post, **{"cover-clear": "on"})

    assert Post.objects.get().cover_image is None


def test_unreadable_cover_is_a_field_error(console_client):
    response = submit_post(console_client, cover=SimpleUploadedFile("cover.png", b"text"))

    assert list(get_form(response).errors) == ["cover"]


def test_storage_failure_keeps_typed_text(console_client, media_root):
    media_root.write_text("A file blocks the directory.")

    response = submit_post(console_client, cover=build_image_file())

    assert "Files are unavailable" in response.text
    assert "Strong stream." in response.text


@pytest.mark.parametrize(
    "source", ["https://example.org/a.png", "", f"image:{uuid4()}"], ids=["web", "none", "unknown"]
)
def test_image_that_cannot_be_shown_is_a_field_error(console_client, source):
    response = submit_post(console_client, body_html=f'<p>Text</p><img src="{source}">')

    assert "picture button" in get_form(response).errors["body_html"][0]


def test_body_without_content_is_required(console_client):
    response = submit_post(console_client, body_html="<div><br></div>")

    assert get_form(response).has_error("body_html", "required")


def test_uploaded_image_is_saved_as_reference(console_client):
    url = console_client.post(UPLOAD_URL, {"file": build_image_file()}).json()["url"]

    submit_post(console_client, body_html=f'<img src="{url}">')

    assert Post.objects.get().body_html == f'<img src="image:{StoredImage.objects.get().id}">'


def test_upload_of_non_image_returns_400(console_client):
    response = console_client.post(UPLOAD_URL, {"file": SimpleUploadedFile("a.svg", b"<svg/>")})

    assert response.status_code == 400


def test_upload_needs_the_module(console_client, tenant):
    tenant.enabled_modules = []
    tenant.save()

    assert console_client.post(UPLOAD_URL, {"file": build_image_file()}).status_code == 403


def test_post_with_reads_can_be_deleted(console_client):
    post = PostReadFactory().post

    console_client.post(f"/admin/news/post/{post.id}/delete/", {"post": "yes"})

    assert not Post.objects.exists()
