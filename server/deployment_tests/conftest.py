from contextlib import ExitStack

import pytest

from stack.production_stack import ProductionStack, run_production_stack

STACK_KEY = pytest.StashKey[ProductionStack]()


def pytest_sessionstart(session):
    """Start the stack before collection, because the test modules import models."""
    cleanup = ExitStack()
    session.config.add_cleanup(cleanup.close)
    session.config.stash[STACK_KEY] = cleanup.enter_context(run_production_stack())


@pytest.fixture(scope="session")
def stack(pytestconfig):
    return pytestconfig.stash[STACK_KEY]


@pytest.fixture(autouse=True)
def reset_faults(stack):
    yield
    stack.smtp.is_failing = False
    stack.smtp.is_hanging = False
    stack.relay.is_failing = False
    stack.relay.failure_gate.set()


@pytest.fixture
def tenant():
    # Imported here because Django is set up after this module is loaded.
    from foyer.tenants.scope import activate_tenant
    from foyer.tenants.tests.factories import TenantFactory

    tenant = TenantFactory()
    with activate_tenant(tenant.id):
        yield tenant
