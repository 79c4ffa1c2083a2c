from django.urls import include, path

from dev import views

urlpatterns = [
    path("dev/mailbox", views.MailboxView.as_view()),
    path("dev/demo-copies", views.DemoCopyView.as_view()),
    path("dev/tenants", views.TenantCreationView.as_view()),
    path("", include("config.urls")),
]
