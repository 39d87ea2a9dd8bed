import json
from pathlib import Path

import pytest

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contract"


def parametrize_contract_cases(file_name):
    """Run the test once for each `case` in a rule file that the app's tests also run."""
    cases = json.loads((CONTRACT_DIRECTORY / file_name).read_bytes())
    return pytest.mark.parametrize("case", cases, ids=[case.get("name") for case in cases])
