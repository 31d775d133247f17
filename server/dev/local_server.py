"""A JSON server on loopback that tests and benchmarks can stop and start on the same port."""

import json
import socket
from collections.abc import Callable
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Self

JsonHandler = Callable[[str, bytes], tuple[int, object] | None]
"""Maps a path and a body to a status and a JSON value. None closes the connection instead."""


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class LocalServer:
    def __init__(self, handle_request: JsonHandler) -> None:
        self._handle_request = handle_request
        self._port = find_free_port()
        self.url = f"http://127.0.0.1:{self._port}"

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()

    def start(self) -> None:
        handle_request = self._handle_request

        class RequestHandler(BaseHTTPRequestHandler):
            def do_GET(self) -> None:
                body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
                if response := handle_request(self.path, body):
                    status, content = response
                    self.send_response_only(status)
                    self.end_headers()
                    self.wfile.write(json.dumps(content).encode())

            def do_POST(self) -> None:
                self.do_GET()

        self._server = ThreadingHTTPServer(("127.0.0.1", self._port), RequestHandler)
        Thread(target=self._server.serve_forever, args=[0.01], daemon=True).start()

    def stop(self) -> None:
        self._server.shutdown()
        self._server.server_close()
