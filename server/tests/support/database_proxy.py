import asyncio
from contextlib import closing, suppress

import psycopg
from sqlalchemy import make_url


class DatabaseProxy:
    """Forwards a loopback port to the test database, so that a test can cause an outage."""

    def __init__(self, database_url):
        self.url = make_url(database_url)
        with psycopg.connect(database_url) as connection:
            self.host, self.port = connection.info.host, connection.info.port
            self.url = self.url.set(username=connection.info.user)
        self.listen_port = 0
        self.tasks = set()

    @property
    def database_url(self):
        url = self.url.set(host="127.0.0.1", port=self.listen_port)
        return url.render_as_string(hide_password=False)

    async def start(self):
        self.server = await asyncio.start_server(
            self.accept_connection, "127.0.0.1", self.listen_port
        )
        self.listen_port = self.server.sockets[0].getsockname()[1]

    async def stop(self):
        self.server.close()
        for task in self.tasks:
            task.cancel()
        await asyncio.gather(*self.tasks, return_exceptions=True)
        await self.server.wait_closed()

    async def accept_connection(self, client_reader, client_writer):
        if self.host.startswith("/"):
            reader, writer = await asyncio.open_unix_connection(f"{self.host}/.s.PGSQL.{self.port}")
        else:
            reader, writer = await asyncio.open_connection(self.host, self.port)
        self.tasks.add(asyncio.create_task(copy_stream(client_reader, writer)))
        self.tasks.add(asyncio.create_task(copy_stream(reader, client_writer)))


async def copy_stream(reader, writer):
    with suppress(ConnectionError), closing(writer):
        while chunk := await reader.read(65536):
            writer.write(chunk)
