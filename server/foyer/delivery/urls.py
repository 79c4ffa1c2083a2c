from django.urls import path

from foyer.delivery import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/preferences", views.NotificationPreferencesView.as_view()),
]
