from django.urls import path

from foyer.delivery import views
from foyer.delivery.withdrawals.views import WithdrawalLookupView

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/preferences", views.NotificationPreferencesView.as_view()),
    path("withdrawals/lookup", WithdrawalLookupView.as_view()),
]
