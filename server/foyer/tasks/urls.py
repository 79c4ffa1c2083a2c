from django.urls import path

from foyer.tasks import views

urlpatterns = [
    path("tasks", views.TaskCreateView.as_view()),
    path("tasks/<uuid:id>", views.TaskDetailView.as_view()),
    path("tasks/<uuid:id>/restore", views.TaskRestoreView.as_view()),
]
