"""What release 1.0.0 stored opens whole after migrating. `fixture/` was written by its code.

The tests use only HTTP, the periodic jobs and the mail outbox, so a refactoring needs no edit here.
"""
