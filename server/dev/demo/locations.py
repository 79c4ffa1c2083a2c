from dev.demo.organisations import DemoOrganisation
from foyer.locations.models import Site

SITES = {
    "club": [
        ("Boathouse gym", "2 Towpath Lane, Reading", 51.4662, -0.9781),
        ("Clubhouse", "1 Towpath Lane, Reading", 51.4659, -0.9774),
        ("Main pontoon", "Thames Promenade, Reading", 51.4668, -0.9802),
        ("Leisure centre pool", "40 Mill Road, Reading", 51.4641, -0.9855),
    ],
    "workplace": [
        ("Studio 2", "18 Northgate, Leeds", 53.8008, -1.5491),
        ("Roof terrace", "18 Northgate, Leeds", 53.8009, -1.5489),
    ],
    "choir": [
        ("St Anne’s hall", "7 Quay Street, Falmouth", 50.1526, -5.0663),
        ("Harbour pavilion", "Custom House Quay, Falmouth", 50.1531, -5.0641),
    ],
}


def seed_sites(organisation: DemoOrganisation) -> None:
    for name, address, lat, lng in SITES[organisation.key]:
        organisation.sites[name] = Site.objects.create(name=name, address=address, lat=lat, lng=lng)
