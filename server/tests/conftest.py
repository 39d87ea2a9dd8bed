from hypothesis import HealthCheck, settings

pytest_plugins = [
    "tests.support.api",
    "tests.support.command",
    "tests.support.database",
    "tests.support.live_server",
    "tests.support.smtp",
]

# The examples of one test share its fixtures. `--hypothesis-profile thorough` tries more, at random.
settings.register_profile(
    "quick", max_examples=20, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.register_profile("thorough", settings.get_profile("quick"), max_examples=300, derandomize=False)
settings.load_profile("quick")
