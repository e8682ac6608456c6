"""Tests of real API and worker processes, which reach PostgreSQL and Redis through TCP proxies."""
