from dev.demo.organisations import DemoOrganisation


def seed_notifications(organisation: DemoOrganisation) -> None:
    pass
