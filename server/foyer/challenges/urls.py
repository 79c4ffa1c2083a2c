from django.urls import path

from foyer.challenges import views

urlpatterns = [
    path("challenges", views.ChallengeListView.as_view()),
    path("challenges/<uuid:id>", views.ChallengeDetailView.as_view()),
    path("challenges/<uuid:id>/leaderboard", views.LeaderboardView.as_view()),
    path("challenges/<uuid:id>/participation", views.ParticipationView.as_view()),
    path("challenges/<uuid:id>/entries/<str:day>", views.ManualEntryView.as_view()),
    path("challenges/<uuid:id>/sync", views.HealthSyncView.as_view()),
    path("me/health-data", views.HealthDataView.as_view()),
]
