"""Notifications by e-mail, and the public pages that their links open."""
