pytest_plugins = [
    "tests.support.database",
    "tests.support.command",
    "tests.support.smtp",
    "tests.support.api",
]
