pytest_plugins = [
    "tests.support.api",
    "tests.support.command",
    "tests.support.database",
    "tests.support.live_server",
    "tests.support.smtp",
]
