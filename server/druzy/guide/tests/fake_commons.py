from http.server import BaseHTTPRequestHandler, HTTPServer

from druzy.photos.tests.uploads import build_image_bytes

RETRY_AFTER_SECONDS = 7


class FakeCommonsServer(HTTPServer):
    """Redirects a file's page to its thumbnail, after first answering with `queued_statuses`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.queued_statuses = []
        self.requested_paths = []
        self.user_agents = set()


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.user_agents.add(self.headers["User-Agent"])
        if self.path == "/thumbnail.jpg":
            self.send_response(200)
            self.end_headers()
            self.wfile.write(build_image_bytes(size=(960, 1280)))
            return

        self.server.requested_paths.append(self.path)
        statuses = self.server.queued_statuses
        self.send_response(statuses.pop(0) if statuses else 302)
        self.send_header("Location", "/thumbnail.jpg")
        self.send_header("Retry-After", str(RETRY_AFTER_SECONDS))
        self.end_headers()
