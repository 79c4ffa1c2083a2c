from typing import cast

from django.contrib import admin

from foyer.console.site import ConsoleSite
from foyer.organising.views import audience, events, profile, register, series, today

ITEM_ROUTE = "audience/<slug:model_name>/<uuid:item_id>/"
EVENT_ROUTE = "audience/event/<uuid:event_id>/"

site = cast(ConsoleSite, admin.site)
site.register_page("", today.show_today, "today")
site.register_page(ITEM_ROUTE, audience.show_audience, "audience")
site.register_page(f"{ITEM_ROUTE}export.<extension>", audience.export_audience, "audience_export")
site.register_page(f"{ITEM_ROUTE}remind/", audience.remind_audience, "audience_remind")
site.register_page(f"{ITEM_ROUTE}invite/", audience.reinvite_audience, "audience_invite")
site.register_page(f"{EVENT_ROUTE}reply/", events.reply_for_member, "event_reply")
site.register_page(f"{EVENT_ROUTE}attendance/", events.record_attendance, "event_attendance")
site.register_page(f"{EVENT_ROUTE}cancel/", events.cancel_event, "event_cancel")
site.register_page(f"{EVENT_ROUTE}duplicate/", events.duplicate_event, "event_duplicate")
site.register_page(f"{EVENT_ROUTE}series-end/", series.change_series_end, "event_series_end")
site.register_page("attendance/", register.export_attendance, "attendance_export")
site.register_page("name/", profile.change_name, "change_name")
