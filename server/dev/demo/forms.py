from dev.demo.organisations import DemoOrganisation


def seed_forms(organisation: DemoOrganisation) -> None:
    pass
