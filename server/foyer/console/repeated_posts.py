"""Answers a repeated POST, such as a double click, with the first one's response."""

import hashlib
import json
from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import uuid5

from django.contrib import messages
from django.contrib.messages.storage.cookie import MessageDecoder, MessageEncoder
from django.http import HttpRequest, HttpResponse, HttpResponseBase, HttpResponseRedirect
from django.template.response import TemplateResponse

from foyer.accounts.models import User
from foyer.accounts.services import lock_users
from foyer.authentication.clients import get_page_token
from foyer.console.access import get_access, require_unchanged_access
from foyer.console.models import PostReceipt
from foyer.tenants.services import lock_active_tenant

# These differ only in the page that follows.
SAVE_BUTTON_NAMES = {"_save", "_continue", "_addanother"}


def compute_request_digest(request: HttpRequest) -> str:
    fields = [field for field in request.POST.lists() if field[0] not in SAVE_BUTTON_NAMES]
    digest = hashlib.sha256(json.dumps([request.get_full_path(), sorted(fields)]).encode())
    for _, files in request.FILES.lists():
        for file in files:
            for chunk in file.chunks():
                digest.update(chunk)
            file.seek(0)
    return digest.hexdigest()


def is_completed(response: HttpResponseBase) -> bool:
    """A view that has written redirects, or closes its pop-up window."""
    if isinstance(response, TemplateResponse):
        return "popup_response_data" in (response.context_data or {})
    return isinstance(response, HttpResponseRedirect)


def peek_messages(request: HttpRequest) -> list[Any]:
    storage: Any = messages.get_messages(request)
    pending_messages = list(storage)
    storage.used = False
    return pending_messages


def serialize_response(request: HttpRequest, response: HttpResponse) -> str:
    if isinstance(response, TemplateResponse):
        response.render()
    stored_response = {
        "location": response.get("Location"),
        "content": response.text,
        # A browser discards the first response of a double click, with its message cookie.
        "messages": peek_messages(request),
    }
    return json.dumps(stored_response, cls=MessageEncoder)


def replay_response(request: HttpRequest, response_json: str) -> HttpResponse:
    stored_response = json.loads(response_json, cls=MessageDecoder)
    pending_messages = peek_messages(request)
    for message in stored_response["messages"]:
        if message not in pending_messages:
            messages.add_message(request, message.level, message.message)
    if location := stored_response["location"]:
        return HttpResponseRedirect(location)
    return HttpResponse(stored_response["content"])


def run_post_once(view: Callable) -> Callable:
    """Run a tenant's POSTs one at a time, and skip one that repeats its page's previous POST.

    Call the result inside a transaction, which holds the tenant's lock.
    """

    @wraps(view)
    def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        organiser = get_access(request).organiser
        if request.method != "POST" or organiser is None:
            return view(request, *args, **kwargs)
        # `view` may change the organiser's account.
        lock_users(User.objects.filter(id=str(request.user.pk)))
        lock_active_tenant()
        require_unchanged_access(organiser)
        page_token = get_page_token(request)
        if not page_token:
            return view(request, *args, **kwargs)

        page_id = uuid5(organiser.id, page_token)
        request_digest = compute_request_digest(request)
        if receipt := PostReceipt.objects.filter(id=page_id, request_digest=request_digest).first():
            return replay_response(request, receipt.response_json)
        response = view(request, *args, **kwargs)
        if is_completed(response):
            values = {
                "session_id": request.session.session_key,
                "request_digest": request_digest,
                "response_json": serialize_response(request, response),
            }
            PostReceipt.objects.update_or_create(id=page_id, defaults=values)
        return response

    return run_view
