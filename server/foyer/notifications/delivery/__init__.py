"""Sends NotificationRecords after commit: over sockets first, then by push or e-mail."""
