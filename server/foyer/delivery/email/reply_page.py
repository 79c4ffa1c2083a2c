"""The page on which a member replies to an event without the app."""

from typing import NamedTuple
from uuid import UUID

from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from foyer.accounts.names import get_first_name
from foyer.console.errors import SERVICE_ERRORS, convert_service_error
from foyer.delivery.email.pages import SignedLinkPage
from foyer.events import rules
from foyer.events.models import Event, RsvpStatus
from foyer.events.notifications import build_parameters, format_period
from foyer.events.queries import list_invited_events
from foyer.events.services.replies import load_rsvp, set_rsvp
from foyer.notifications.kinds import join_details
from foyer.notifications.services import mark_target_notifications_read
from foyer.storage.responses import build_cover_response
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module, TargetType

STATUS_BY_ACTION = {
    "attend": RsvpStatus.GOING,
    "decline": RsvpStatus.NOT_GOING,
    "join_waitlist": RsvpStatus.WAITLISTED,
    "leave_waitlist": RsvpStatus.CANCELLED,
}


class Invitation(NamedTuple):
    member: Membership
    event: Event


def load_invitation(recipient: Membership, membership_id: str, event_id: str) -> Invitation:
    """Raise Http404 unless `recipient` may still reply to `event_id` for `membership_id`."""
    if not recipient.tenant.has_module(Module.EVENTS):
        raise Http404
    member = recipient.get_family_member(UUID(membership_id))
    events = list_invited_events(member).select_related("site", "tenant")
    return Invitation(member, get_object_or_404(events, id=event_id))


def format_availability(remaining_capacity: int | None) -> str:
    if remaining_capacity is None:
        return ""
    if remaining_capacity == 0:
        return _("Full")
    template = ngettext("%(count)d place left", "%(count)d places left", remaining_capacity)
    return template % {"count": remaining_capacity}


def is_full_after_release(event: Event) -> bool:
    remaining_capacity = rules.get_remaining_capacity(event.capacity, event.accepted_count - 1)
    return event.waitlist_count > 0 or remaining_capacity == 0


class ReplyPage(SignedLinkPage):
    route_name = "reply"

    def get(self, request: HttpRequest, membership_id: str, event_id: str) -> HttpResponse:
        return self.render_invitation(load_invitation(self.recipient, membership_id, event_id))

    def post(self, request: HttpRequest, membership_id: str, event_id: str) -> HttpResponse:
        invitation = load_invitation(self.recipient, membership_id, event_id)
        status = STATUS_BY_ACTION.get(request.POST.get("action", ""))
        if status is None:
            return self.render_invitation(invitation, _("Choose one of the replies."))
        # The reply can promote a family member, and that record is delivered only while unread.
        mark_target_notifications_read(self.recipient, TargetType.EVENT, invitation.event.id)
        try:
            set_rsvp(self.recipient, invitation.member, invitation.event.id, status)
        except SERVICE_ERRORS as error:
            # The counts that caused the refusal may be newer than `invitation`.
            invitation = load_invitation(self.recipient, membership_id, event_id)
            return self.render_invitation(invitation, convert_service_error(error).messages[0])
        return redirect(request.path)

    def render_invitation(self, invitation: Invitation, error_message: str = "") -> HttpResponse:
        member, event = invitation
        if timezone.now() >= event.starts_at:
            response = self.render_page("delivery/reply_closed.html")
            response.status_code = 410
            return response
        rsvp = load_rsvp(event, member)
        remaining_capacity = rules.get_remaining_capacity(event.capacity, event.accepted_count)
        availability = "" if event.cancelled_at else format_availability(remaining_capacity)
        return self.render_page(
            "delivery/reply.html",
            event=event,
            cover=build_cover_response(event.cover_image_id),
            period=format_period(build_parameters(event), self.formatter),
            details=join_details(event.location_name, availability),
            name=get_first_name(member.name),
            is_own=member == self.recipient,
            rsvp=rsvp,
            actions=rules.list_permitted_actions(rsvp.status, is_full=remaining_capacity == 0),
            is_release_final=rsvp.status == RsvpStatus.GOING and is_full_after_release(event),
            error_message=error_message,
        )
