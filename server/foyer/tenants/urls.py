from django.urls import path

from foyer.tenants import views

urlpatterns = [path("tenants/<uuid:id>/logo", views.TenantLogoView.as_view())]
