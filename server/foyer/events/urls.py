from django.urls import path

from foyer.events import reminder_views, views

urlpatterns = [
    path("events", views.EventListView.as_view()),
    path("events/calendar", views.EventCalendarView.as_view()),
    path("events/<uuid:id>", views.EventDetailView.as_view()),
    path("events/<uuid:id>/rsvp", views.RsvpView.as_view()),
    path("me/reminders", reminder_views.ReminderListView.as_view()),
    path("me/reminder-preference", reminder_views.ReminderPreferenceView.as_view()),
    path("me/scheduled-reminders", reminder_views.ScheduledRemindersView.as_view()),
]
