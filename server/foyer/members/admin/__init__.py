from foyer.members.admin import groups, memberships, organisations

__all__ = ["groups", "memberships", "organisations"]
