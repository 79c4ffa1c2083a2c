"""Lets apps drop the cached content that their member can no longer see."""
