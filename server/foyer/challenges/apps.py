from django.apps import AppConfig


class ChallengesConfig(AppConfig):
    name = "foyer.challenges"
    verbose_name = "Competitions"
