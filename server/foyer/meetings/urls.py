from django.urls import path

from foyer.meetings import views

urlpatterns = [
    path("meetings", views.MeetingListView.as_view()),
    path("meetings/<uuid:id>", views.MeetingDetailView.as_view()),
    path("meetings/<uuid:id>/response", views.MeetingReplyView.as_view()),
    path("action-items/<uuid:id>/task", views.ActionItemTaskView.as_view()),
]
