"""Prints the OpenAPI document, for `make openapi`."""

import json
import sys

from flarepath.app import create_api

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_api().openapi(), indent=2) + "\n")
