from dev.demo.organisations import DemoOrganisation


def seed_tasks(organisation: DemoOrganisation) -> None:
    pass
