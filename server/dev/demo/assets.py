from dev.demo.organisations import DemoOrganisation


def seed_assets(organisation: DemoOrganisation) -> None:
    pass
