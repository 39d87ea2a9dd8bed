from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

from anyio import CapacityLimiter, to_thread

from flarepath.database import create_database_engine, create_session_factory
from flarepath.reports.pack import AuditPack
from flarepath.reports.records import load_pack_records
from flarepath.reports.request import PackFormat, PackRequest


def render_pack(database_url: str, request: PackRequest) -> bytes:
    """Return the file for a request that has passed `check_pack_request`. This takes seconds of CPU time."""
    engine = create_database_engine(database_url)
    try:
        with create_session_factory(engine.execution_options(isolation_level="REPEATABLE READ"))() as session:
            pack = AuditPack(load_pack_records(session, request=request))
    finally:
        engine.dispose()

    # Deferred, so that the API's own processes never load the document libraries.
    if request.format is PackFormat.PDF:
        from flarepath.reports.pdf.document import render_pdf

        return render_pdf(pack)
    from flarepath.reports.workbook import render_workbook

    return render_workbook(pack)


class PackRenderer:
    """Renders one pack at a time, each in a new process, which keeps the GIL and its memory to itself."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._limiter = CapacityLimiter(1)

    async def render_pack(self, request: PackRequest) -> bytes:
        return await to_thread.run_sync(self._run_process, request, limiter=self._limiter)

    def _run_process(self, request: PackRequest) -> bytes:
        with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
            return executor.submit(render_pack, self._database_url, request).result()
