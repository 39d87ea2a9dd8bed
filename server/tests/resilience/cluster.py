"""A temporary PostgreSQL cluster, which a test may crash without affecting any other."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

# Debian keeps the server's programs off PATH.
PG_CTL = next(Path("/usr/lib/postgresql").glob("*/bin/pg_ctl"), None) or shutil.which("pg_ctl")
# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


class Cluster:
    """Listens only on a Unix socket in its private `directory`."""

    def __init__(self, directory):
        self._directory = directory
        self.url = f"postgresql://flarepath@/postgres?host={directory}"

    def start(self):
        self.run_pg_ctl("start", "--log", "postgres.log", "--options", f"-h '' -k {self._directory}")

    def crash(self):
        """Stop without a checkpoint, so that the next start has to recover from the write-ahead log."""
        self.run_pg_ctl("stop", "--mode", "immediate")

    def run_pg_ctl(self, *arguments):
        command = [PG_CTL, "--silent", "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self._directory, user=CLUSTER_USER, check=True)


@contextmanager
def run_cluster():
    if PG_CTL is None:
        pytest.skip("PostgreSQL's pg_ctl is not installed")
    with TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory)
        cluster.run_pg_ctl(
            "initdb", "--options", "--username flarepath --auth trust --encoding UTF8 --no-locale --no-sync"
        )
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
