import os
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest

from foyer.core.image_conversion import use_parent_cores


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux has CPU affinity.")
def test_converter_thread_of_pinned_worker_gets_cores_of_parent():
    expected_cores = os.sched_getaffinity(os.getppid())

    with ThreadPoolExecutor(max_workers=1) as executor:
        executor.submit(os.sched_setaffinity, 0, {min(expected_cores)})
        executor.submit(use_parent_cores)

        assert executor.submit(os.sched_getaffinity, 0).result() == expected_cores
