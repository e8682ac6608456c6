"""Development settings without a database, for checking migrations before one exists."""

from dev.settings import *

DATABASES = {}
