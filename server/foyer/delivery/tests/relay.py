"""A loopback server that answers as gorush does with `core.sync: true`."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

MAX_NOTIFICATION_COUNT = 100


class RelayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.authorization = self.headers["Authorization"]
        status, body = self.server.handle_push(self.path, request_body["notifications"])
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *args):
        pass


class MockRelay(ThreadingHTTPServer):
    """A context manager. Set `status` to fail requests, or `errors[token]` to fail one token."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status = 200
        self.errors = {}
        self.enabled_platforms = {1, 2}
        self.accepted_notifications = []

    def __enter__(self):
        Thread(target=self.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *args):
        self.shutdown()
        self.server_close()

    def list_accepted_tokens(self):
        return [notification["tokens"][0] for notification in self.accepted_notifications]

    def handle_push(self, path, notifications):
        if path != "/api/push" or not 0 < len(notifications) <= MAX_NOTIFICATION_COUNT:
            return 400, {}
        if self.status != 200:
            return self.status, {}
        logs = []
        notifications = [
            item for item in notifications if item["platform"] in self.enabled_platforms
        ]
        # Some versions of gorush count an iOS topic as a target.
        target_count = sum(len(item["tokens"]) + ("topic" in item) for item in notifications)
        for notification in notifications:
            if error := self.errors.get(notification["tokens"][0]):
                entry = {"type": "failed-push", "token": "**********", "error": error}
                logs.append({**entry, "notif_id": notification["notif_id"]})
            else:
                self.accepted_notifications.append(notification)
        return 200, {"success": "ok", "counts": target_count, "logs": logs}
