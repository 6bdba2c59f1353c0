import asyncio
from contextlib import closing, suppress


class DatabaseProxy:
    """A TCP proxy to the test database. Stopping it looks like a MySQL shutdown to a client."""

    def __init__(self, target_url):
        self._target_url = target_url
        self._port = 0
        self._writers = []
        # While frozen, the proxy accepts connections and forwards nothing.
        self.is_frozen = False

    @property
    def database_url(self):
        url = self._target_url.set(host="127.0.0.1", port=self._port)
        return url.render_as_string(hide_password=False)

    async def start(self):
        self._server = await asyncio.start_server(self._handle_client, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    async def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _handle_client(self, client_reader, client_writer):
        url = self._target_url
        target_reader, target_writer = await asyncio.open_connection(url.host, url.port or 3306)
        self._writers += [client_writer, target_writer]
        await asyncio.gather(
            self._copy_stream(client_reader, target_writer),
            self._copy_stream(target_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with closing(writer), suppress(ConnectionError):
            while data := await reader.read(65_536):
                if not self.is_frozen:
                    writer.write(data)
