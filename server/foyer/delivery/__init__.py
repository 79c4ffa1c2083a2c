"""Renders notifications for their readers, and delivers to the bell, sockets, push and e-mail."""
