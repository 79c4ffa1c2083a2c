from dev.demo.organisations import DemoOrganisation


def seed_files(organisation: DemoOrganisation) -> None:
    pass
