from dev.demo.organisations import DemoOrganisation


def seed_meetings(organisation: DemoOrganisation) -> None:
    pass
