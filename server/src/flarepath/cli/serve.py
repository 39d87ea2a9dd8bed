from typing import Annotated

import typer
import uvicorn

from flarepath.cli.transaction import open_engine
from flarepath.migrator import check_database_revision
from flarepath.settings import ServerSettings, load_settings

# Longer than the app's 10 s poll interval, so that polls reuse their connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 30
SHUTDOWN_TIMEOUT_SECONDS = 10
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1, help="Number of processes.")] = 1,
) -> None:
    """Run the API server."""
    # Deferred, so that other commands start without loading FastAPI.
    from flarepath.photos.storage import prepare_media_directory

    # Fail here with one line, rather than in each worker with a traceback.
    prepare_media_directory(load_settings(ServerSettings).media_directory)
    with open_engine() as engine:
        check_database_revision(engine)
    uvicorn.run(
        "flarepath.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
