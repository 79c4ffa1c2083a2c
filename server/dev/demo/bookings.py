from dev.demo.organisations import DemoOrganisation


def seed_bookings(organisation: DemoOrganisation) -> None:
    pass
