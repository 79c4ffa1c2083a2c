from dev.demo.organisations import DemoOrganisation


def seed_news(organisation: DemoOrganisation) -> None:
    pass
