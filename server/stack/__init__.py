"""Runs Foyer's production processes on loopback, for deployment tests and benchmarks."""
