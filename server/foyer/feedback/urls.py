from django.urls import path

from foyer.feedback import views

urlpatterns = [
    path("feedback", views.FeedbackView.as_view()),
    path("feedback/<uuid:id>", views.FeedbackDetailView.as_view()),
    path("feedback/<uuid:id>/screenshot", views.ScreenshotView.as_view()),
]
