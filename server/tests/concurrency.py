from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def map_concurrently(function, arguments):
    """Call `function` once per argument, simultaneously, each on its own database connection.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(len(arguments))

    def call_function(argument):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=60)
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_function, arguments))
