from dev.demo.organisations import DemoOrganisation


def seed_challenges(organisation: DemoOrganisation) -> None:
    pass
