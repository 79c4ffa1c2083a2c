from django.urls import path

from foyer.notifications import views

urlpatterns = [
    path("me/push-token", views.PushTokenView.as_view()),
    path("me/quiet-hours", views.QuietHoursView.as_view()),
    path("notifications/read-all", views.NotificationReadAllView.as_view()),
    path("notifications/<uuid:id>/read", views.NotificationReadView.as_view()),
]
