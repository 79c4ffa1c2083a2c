from django.urls import path

from foyer.calendar_feed import views

urlpatterns = [
    path("calendar-feed", views.CalendarFeedView.as_view()),
    path("calendars/<str:token>.ics", views.CalendarView.as_view()),
]
