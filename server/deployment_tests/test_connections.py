"""How the production settings connect to PostgreSQL and Redis."""

import subprocess
from threading import Event

import psycopg
import pytest
from django.conf import settings
from django.db import connection
from psycopg_pool import ConnectionPool

from foyer.tenants.models import Tenant
from stack.database import build_database_url
from stack.processes import LOOPBACK_HOST, ManagedProcess, find_free_ports
from stack.production_stack import run_management_command

CONNECT_TO_BROKER = "from config import celery_app; celery_app.connection_for_write().connect()"


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for LOOPBACK_HOST. Its key has the suffix `.key`."""
    path = tmp_path_factory.mktemp("tls") / "redis.pem"
    command = [
        "openssl",
        "req",
        "-x509",
        "-newkey",
        "rsa:2048",
        "-nodes",
        "-subj",
        "/CN=redis",
        "-addext",
    ]
    files = ["-out", path, "-keyout", path.with_suffix(".key")]
    subprocess.run([*command, f"subjectAltName=IP:{LOOPBACK_HOST}", *files], check=True)
    return path


@pytest.fixture(scope="module")
def tls_port(certificate_path):
    [port] = find_free_ports(1)
    command = f"redis-server --bind {LOOPBACK_HOST} --port 0 --tls-port {port}".split()
    command += ["--tls-auth-clients", "no", "--save", "", "--tls-cert-file", certificate_path]
    command += ["--tls-key-file", certificate_path.with_suffix(".key")]
    redis = ManagedProcess(command, certificate_path.with_suffix(".log"), port)
    redis.start_process()
    yield port
    redis.kill_process()


def connect_to_broker(redis_url):
    return run_management_command("shell", "--command", CONNECT_TO_BROKER, REDIS_URL=redis_url)


def test_broker_refuses_untrusted_certificate(tls_port):
    result = connect_to_broker(f"rediss://{LOOPBACK_HOST}:{tls_port}/0")

    assert "CERTIFICATE_VERIFY_FAILED" in result.stderr


def test_broker_accepts_certificate_of_named_authority(tls_port, certificate_path):
    redis_url = f"rediss://{LOOPBACK_HOST}:{tls_port}/0?ssl_ca_certs={certificate_path}"

    result = connect_to_broker(redis_url)

    assert result.returncode == 0, result.stderr


def test_pool_abandons_backoff_during_database_outage(stack):
    """Once it has given up, the next request starts a connection attempt without a delay."""
    has_given_up = Event()

    with ConnectionPool(
        build_database_url(f"{stack.database_name}_missing"),
        reconnect_failed=lambda pool: has_given_up.set(),
        **settings.DATABASES["default"]["OPTIONS"]["pool"],
    ):
        assert has_given_up.wait(timeout=60)


def test_query_succeeds_after_every_pooled_connection_is_terminated(tenant):
    connection.close()
    pooled_connections = [connection.pool.getconn() for _ in range(connection.pool.max_size)]
    with psycopg.connect(build_database_url("postgres")) as other_connection:
        for pooled_connection in pooled_connections:
            process_id = pooled_connection.info.backend_pid
            connection.pool.putconn(pooled_connection)
            other_connection.execute("SELECT pg_terminate_backend(%s, 10000)", [process_id])

    assert Tenant.objects.filter(id=tenant.id).exists()
