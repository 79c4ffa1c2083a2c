import os
import re
import secrets
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from threading import Thread

import django

from stack.database import build_database_url, create_database, drop_database
from stack.processes import LOOPBACK_HOST, SERVER_DIRECTORY, ManagedProcess, find_free_ports
from stack.push_relay import PushRelay
from stack.smtp_server import SmtpServer

# What the TLS proxy adds to every request.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def generate_documented_secret(variable_name: str) -> str:
    """Run the openssl command that .env.example gives above `variable_name`."""
    preceding_text = (SERVER_DIRECTORY / ".env.example").read_text().split(f"\n{variable_name}=")[0]
    command = re.findall(r"^# (openssl .+)$", preceding_text, re.MULTILINE)[-1]
    return subprocess.check_output(command.split(), text=True).strip()


class ProductionStack:
    """gunicorn, uvicorn, the Celery worker and scheduler, and a private Redis."""

    def __init__(self, directory: Path) -> None:
        http_port, socket_port, redis_port, smtp_port, relay_port = find_free_ports(5)
        self.directory = directory
        self.media_directory = directory / "media"
        self.database_name = f"foyer_stack_{secrets.token_hex(4)}"
        self.http_url = f"http://{LOOPBACK_HOST}:{http_port}"
        self.socket_url = f"ws://{LOOPBACK_HOST}:{socket_port}/live"
        self.smtp = SmtpServer(smtp_port)
        self.relay = PushRelay(relay_port)
        self.environment = {
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "MALLOC_ARENA_MAX": "1",
            "SECRET_KEY": generate_documented_secret("SECRET_KEY"),
            "MASTER_KEYS": generate_documented_secret("MASTER_KEYS"),
            "PUBLIC_URL": f"https://{LOOPBACK_HOST}:{http_port}",
            "DATABASE_URL": build_database_url(self.database_name),
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}/0",
            "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{smtp_port}",
            "DEFAULT_FROM_EMAIL": "Foyer <foyer@example.org>",
            "PUSH_RELAY_URL": f"http://{LOOPBACK_HOST}:{relay_port}",
            "MEDIA_ROOT": str(self.media_directory),
            "HTTP_BIND": f"{LOOPBACK_HOST}:{http_port}",
            "WEB_CONCURRENCY": "2",
        }
        redis_command = f"redis-server --bind {LOOPBACK_HOST} --port {redis_port} --save".split()
        self.redis = ManagedProcess([*redis_command, ""], directory / "redis.log", redis_port)
        self.http = self.define_process("http", "gunicorn", http_port)
        self.sockets = self.define_process(
            "sockets",
            "uvicorn config.asgi:application --lifespan off --ws-per-message-deflate false "
            f"--port {socket_port}",
            socket_port,
        )
        self.worker = self.define_process("worker", "celery --app config worker")
        self.scheduler = self.define_process(
            "scheduler", f"celery --app config beat --schedule {directory}/schedule"
        )
        self.application_processes = [self.http, self.sockets, self.worker, self.scheduler]

    def define_process(self, name: str, command: str, port: int | None = None) -> ManagedProcess:
        return ManagedProcess(
            [sys.executable, "-m", *command.split()], self.directory / f"{name}.log", port
        )

    def read_logs(self) -> str:
        return "".join(process.log_path.read_text() for process in self.application_processes)


def run_management_command(*arguments: str, **variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **variables},
        capture_output=True,
        text=True,
    )


@contextmanager
def run_production_stack(**variables: str) -> Iterator[ProductionStack]:
    """Start a stack on a new database, and set up Django in this process with its settings."""
    with ExitStack() as cleanup:
        stack = ProductionStack(Path(cleanup.enter_context(tempfile.TemporaryDirectory())))
        os.environ.update(stack.environment, **variables)

        create_database(stack.database_name)
        cleanup.callback(drop_database, stack.database_name)
        migration = run_management_command("migrate")
        if migration.returncode != 0:
            raise RuntimeError(f"migrate failed:\n{migration.stderr}")

        stack.smtp.controller.start()
        cleanup.callback(stack.smtp.controller.stop)
        Thread(target=stack.relay.serve_forever, daemon=True).start()
        cleanup.callback(stack.relay.shutdown)
        for process in [stack.redis, *stack.application_processes]:
            cleanup.callback(process.kill_process)
            process.start_process()

        django.setup()
        yield stack
