from django.urls import path

from foyer.knowledge import views

urlpatterns = [
    path("categories", views.CategoryListView.as_view()),
    path("categories/<uuid:id>/articles", views.ArticleListView.as_view()),
    path("articles/<uuid:id>", views.ArticleDetailView.as_view()),
    path("articles/<uuid:id>/confirmation", views.ArticleConfirmationView.as_view()),
]
