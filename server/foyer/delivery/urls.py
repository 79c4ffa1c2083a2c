from django.urls import path

from foyer.delivery import views
from foyer.delivery.email.pages import OpenItemPage, UnsubscribePage
from foyer.delivery.email.reply_page import ReplyPage
from foyer.delivery.reminders import views as reminder_views
from foyer.delivery.withdrawals.views import WithdrawalLookupView

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/preferences", views.NotificationPreferencesView.as_view()),
    path("me/reminders", reminder_views.ReminderListView.as_view()),
    path("me/reminder-preference", reminder_views.ReminderPreferenceView.as_view()),
    path("me/scheduled-reminders", reminder_views.ScheduledRemindersView.as_view()),
    path("reminders/<uuid:id>", reminder_views.ReminderView.as_view()),
    path("notifications/preferences/group", views.GroupPreferenceView.as_view()),
    path("notifications/test", views.DeliveryTestView.as_view()),
    path("open", OpenItemPage.as_view(), name="open_item"),
    path("reply/<str:token>", ReplyPage.as_view(), name="reply"),
    path("unsubscribe/<str:token>", UnsubscribePage.as_view(), name="unsubscribe"),
    path("withdrawals/lookup", WithdrawalLookupView.as_view()),
]
