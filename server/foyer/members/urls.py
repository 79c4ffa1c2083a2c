from django.urls import path

from foyer.members import views

urlpatterns = [path("invite", views.InviteView.as_view(), name="invite")]
