import pytest
from django.conf import settings
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils.module_loading import import_string

from foyer.tenants.tests.factories import TenantFactory


def count_queries(job_name):
    with CaptureQueriesContext(connection) as queries:
        import_string(job_name)()
    return len(queries)


@pytest.mark.parametrize("job_name", settings.JOB_INTERVALS)
def test_idle_tenant_adds_no_query_to_periodic_job(job_name, tenant):
    expected_count = count_queries(job_name)
    TenantFactory()

    assert count_queries(job_name) == expected_count
