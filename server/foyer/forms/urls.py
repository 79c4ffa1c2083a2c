from django.urls import path

from foyer.forms import views

urlpatterns = [
    path("forms", views.FormListView.as_view()),
    path("forms/<uuid:id>", views.FormDetailView.as_view()),
    path("forms/<uuid:id>/submissions", views.FormSubmissionView.as_view()),
    path("submissions", views.SubmissionListView.as_view()),
    path("submissions/<uuid:id>", views.SubmissionDetailView.as_view()),
]
