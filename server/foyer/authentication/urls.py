from django.urls import path

from foyer.authentication import views

urlpatterns = [
    path("auth/start", views.SignInStartView.as_view()),
    path("auth/verify", views.SignInVerifyView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/invite-code-lookup", views.InviteCodeLookupView.as_view()),
    path("me/memberships/<uuid:id>/accept", views.InvitationAcceptView.as_view()),
]
