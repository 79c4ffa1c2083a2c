from django.db import models

from foyer.tenants.models import TenantModel


class Site(TenantModel):
    name = models.CharField(max_length=100)
    address = models.CharField(max_length=300)
    lat = models.FloatField("latitude")
    lng = models.FloatField("longitude")

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(lat__range=(-90, 90), lng__range=(-180, 180)),
                name="site_coordinates_in_range",
                violation_error_message="Latitude is from -90 to 90, longitude from -180 to 180.",
            )
        ]

    def __str__(self) -> str:
        return self.name
