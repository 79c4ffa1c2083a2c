import factory
from factory.django import DjangoModelFactory

from foyer.locations.models import Site


class SiteFactory(DjangoModelFactory):
    class Meta:
        model = Site

    name = factory.Sequence(lambda index: f"Site {index}")
    address = "2 Towpath Lane"
    lat = 51.46
    lng = -0.97
