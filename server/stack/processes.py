import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

LOOPBACK_HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).resolve().parents[1]

ResultT = TypeVar("ResultT")


def find_free_ports(port_count: int) -> list[int]:
    listeners = [socket.create_server((LOOPBACK_HOST, 0)) for _ in range(port_count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


def is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(
    get_result: Callable[[], ResultT | None], description: str, timeout_seconds: float = 180
) -> ResultT:
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Expected {description} within timeout_seconds={timeout_seconds}.")
        time.sleep(0.02)
    return result


class ManagedProcess:
    """A command in its own process group, so that `kill` also ends its workers."""

    def __init__(self, command: list[str], log_path: Path, port: int | None = None) -> None:
        self.command = command
        self.log_path = log_path
        self.port = port

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        wait_until(self.is_ready, f"{self.log_path.stem} on port={self.port}")

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"command={self.command} exited:\n{self.log_path.read_text()}")
        return self.port is None or is_port_open(self.port)

    def kill_process(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def list_worker_pids(self) -> list[int]:
        output = subprocess.check_output(["pgrep", "-P", str(self.process.pid)], text=True)
        return [int(pid) for pid in output.split()]
