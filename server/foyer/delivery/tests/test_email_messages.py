from dataclasses import replace

import pytest

from foyer.delivery.tests.examples import send_example
from foyer.delivery.tests.links import list_link_paths
from foyer.events.notifications import EVENT_REPLY_DUE
from foyer.news.notifications import POST_PUBLISHED, POST_URGENT
from foyer.news.services import create_post, update_post
from foyer.news.tests.factories import PostFactory
from foyer.tenants.tests.factories import MembershipFactory


def get_html(email):
    [(html, _)] = email.alternatives
    return html


def test_html_has_name_logo_and_color(tenant, membership, send_email):
    tenant.logo = "logos/example.png"
    tenant.save()

    html = get_html(send_email(membership))

    assert all(value in html for value in [tenant.name, tenant.logo_url, tenant.primary_color])


def test_title_stays_text_in_both_parts(membership, event, send_email):
    event.title = "<b>Q&A</b>"
    event.save()

    email = send_email(membership)

    assert "&lt;b&gt;Q&amp;A" in get_html(email)
    assert "<b>Q&A</b>" in email.body


@pytest.mark.parametrize(
    "kind", [EVENT_REPLY_DUE, replace(POST_PUBLISHED, has_email_fallback=True)]
)
def test_kind_with_email_fallback_is_emailed(kind, membership, run_delivery, mailoutbox):
    send_example(kind, membership)

    run_delivery()

    assert [email.to for email in mailoutbox] == [[membership.email]]


@pytest.mark.parametrize("status", ["invited", "removed"])
def test_inactive_member_gets_no_email(status, create_notification, run_delivery, mailoutbox):
    create_notification(MembershipFactory(status=status))

    run_delivery()

    assert mailoutbox == []


def test_urgent_post_is_emailed_whole(membership, run_delivery, mailoutbox):
    body_html = f"<p>{'Flood. ' * 50}</p><p>Stay away.</p>"
    create_post({"title": "Closed", "body_html": body_html, "is_urgent": True})

    run_delivery()

    [email] = mailoutbox
    assert "Stay away." in email.body
    assert "<p>Stay away.</p>" in get_html(email)


@pytest.mark.parametrize(("was_urgent", "expected_count"), [(False, 1), (True, 0)])
def test_edit_emails_only_a_newly_urgent_post(
    was_urgent, expected_count, membership, run_delivery, mailoutbox
):
    post = PostFactory(is_urgent=was_urgent)
    update_post(post.id, {"title": "Closed", "is_urgent": True}, should_notify=False)

    run_delivery()

    assert len(mailoutbox) == expected_count


def test_item_link_leads_to_target_in_app(membership, run_delivery, mailoutbox, browser):
    post = send_example(POST_URGENT, membership)
    run_delivery()
    [path] = list_link_paths(mailoutbox[0], "open")

    assert browser.get(path).context["app_url"] == (
        f"foyer://notifications?membershipId={membership.id}&targetType=post&targetId={post.id}"
    )


def test_incomplete_item_link_is_not_found(tenant, browser):
    assert browser.get("/open?organisation=1").status_code == 404
