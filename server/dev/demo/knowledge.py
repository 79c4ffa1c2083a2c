from dev.demo.organisations import DemoOrganisation


def seed_knowledge(organisation: DemoOrganisation) -> None:
    pass
