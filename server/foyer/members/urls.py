from django.urls import path

from foyer.members import views

urlpatterns = [
    path("invite", views.InviteView.as_view(), name="invite"),
    path("me/email/start", views.EmailChangeStartView.as_view()),
    path("me/email/confirm", views.EmailChangeConfirmView.as_view()),
    path("me/memberships/<uuid:id>/decline", views.InvitationDeclineView.as_view()),
]
