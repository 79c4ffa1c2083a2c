from foyer.tenants.error_pages import render_server_error

BROWSER_HEADERS = {"Accept": "text/html"}


def test_server_error_page_offers_to_repeat_a_get(rf):
    response = render_server_error(rf.get("/privacy", headers=BROWSER_HEADERS))

    assert ">Try again<" in response.text


def test_server_error_page_does_not_offer_to_repeat_a_post(rf):
    response = render_server_error(rf.post("/delete-data", headers=BROWSER_HEADERS))

    assert ">Try again<" not in response.text


def test_server_error_page_of_the_console_links_to_today(rf):
    response = render_server_error(rf.get("/admin/events/event/", headers=BROWSER_HEADERS))

    assert 'href="/admin/">Go to Today<' in response.text
