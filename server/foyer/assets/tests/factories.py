import factory
from factory.django import DjangoModelFactory

from foyer.assets.models import Asset


class AssetFactory(DjangoModelFactory):
    class Meta:
        model = Asset

    tag = factory.Sequence(lambda index: f"TAG-{index:04}")
    name = factory.Sequence(lambda index: f"Asset {index}")
    condition = "Good"
