from django.urls import path

from foyer.events import attendee_views, views

urlpatterns = [
    path("duties/<uuid:id>/claim", views.DutyClaimView.as_view()),
    path("events", views.EventListView.as_view()),
    path("events/attendee-preference", attendee_views.AttendeePreferenceView.as_view()),
    path("events/calendar", views.EventCalendarView.as_view()),
    path("events/<uuid:id>", views.EventDetailView.as_view()),
    path("events/<uuid:id>/rsvp", views.RsvpView.as_view()),
    path("events/<uuid:id>/attendees", attendee_views.AttendeeListView.as_view()),
    path("events/<uuid:id>/series", views.SeriesView.as_view()),
    path("events/<uuid:id>/series/rsvp", views.SeriesRsvpView.as_view()),
]
