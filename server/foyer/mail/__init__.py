"""The queue of all e-mail but sign-in codes. foyer.delivery sends it."""
