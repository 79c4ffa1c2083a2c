import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event
from typing import Any

from stack.processes import LOOPBACK_HOST


class PushRelay(ThreadingHTTPServer):
    """A loopback mock of gorush that records the notifications it accepts."""

    def __init__(self, port: int) -> None:
        super().__init__((LOOPBACK_HOST, port), PushRequestHandler)
        self.notifications: list[dict[str, Any]] = []
        self.is_failing = False
        self.failed_request_count = 0
        # While cleared, a failing request gets no answer, which holds its sender mid-delivery.
        self.failure_gate = Event()
        self.failure_gate.set()

    def list_tokens(self) -> list[str]:
        return [token for notification in self.notifications for token in notification["tokens"]]

    def handle_error(self, request: Any, client_address: Any) -> None:
        """Ignore the broken connection of a sender that a test has killed."""


class PushRequestHandler(BaseHTTPRequestHandler):
    server: PushRelay

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.server.is_failing:
            self.server.failed_request_count += 1
            self.server.failure_gate.wait()
            self.send_error(503)
            return
        self.server.notifications += body["notifications"]
        self.send_response(200)
        self.end_headers()
        result = {"success": "ok", "counts": len(body["notifications"]), "logs": []}
        self.wfile.write(json.dumps(result).encode())

    def log_message(self, format: str, *args: Any) -> None:
        """Keep the test output free of an access log."""
