from dev.demo.organisations import DemoOrganisation


def seed_visits(organisation: DemoOrganisation) -> None:
    pass
