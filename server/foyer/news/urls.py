from django.urls import path

from foyer.news import views

urlpatterns = [
    path("posts", views.PostListView.as_view()),
    path("posts/read-all", views.PostReadAllView.as_view()),
    path("posts/<uuid:id>", views.PostDetailView.as_view()),
    path("posts/<uuid:id>/read", views.PostReadView.as_view()),
]
