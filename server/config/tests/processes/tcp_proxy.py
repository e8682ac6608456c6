import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread
from urllib.parse import urlsplit

CHUNK_BYTE_COUNT = 64 * 1024


class TcpProxy(ThreadingTCPServer):
    """Forwards a local port to a service, so that a test can cut it off without stopping it."""

    daemon_threads = True

    def __init__(self, service_url, default_port):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = urlsplit(service_url)
        credentials, separator, _ = url.netloc.rpartition("@")
        host, port = self.server_address
        self.url = url._replace(netloc=f"{credentials}{separator}{host}:{port}").geturl()
        self.service_address = (url.hostname, url.port or default_port)
        self.client_sockets = set()
        self.is_interrupted = False

    def __enter__(self):
        Thread(target=self.serve_forever).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown()
        self.server_close()

    def drop_connections(self):
        """Close every open connection, as a restart of the service does."""
        for client_socket in self.client_sockets.copy():
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    @contextmanager
    def interrupt_service(self):
        """Drop open and new connections until the block exits."""
        self.is_interrupted = True
        self.drop_connections()
        try:
            yield
        finally:
            self.is_interrupted = False


class ForwardingHandler(BaseRequestHandler):
    def setup(self):
        self.server.client_sockets.add(self.request)

    def handle(self):
        if self.server.is_interrupted:
            return
        with suppress(OSError), socket.create_connection(self.server.service_address) as service:
            forward_until_closed({self.request: service, service: self.request})

    def finish(self):
        self.server.client_sockets.remove(self.request)


def forward_until_closed(destinations_by_source):
    while True:
        readable_sources, _, _ = select.select(destinations_by_source, [], [])
        for source in readable_sources:
            chunk = source.recv(CHUNK_BYTE_COUNT)
            if not chunk:
                return
            destinations_by_source[source].sendall(chunk)
