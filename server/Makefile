PYTHON ?= python3
UV ?= uv
BIN := .venv/bin
COMPILE := $(UV) pip compile pyproject.toml --universal --python-version 3.11 --quiet --custom-compile-command "make lock"

.PHONY: install lock lint test openapi

install:
	$(PYTHON) -m venv .venv
	$(BIN)/pip install --quiet --disable-pip-version-check --requirement requirements-dev.txt
	$(BIN)/pip install --quiet --disable-pip-version-check --no-deps --editable .

lock:
	$(COMPILE) --output-file requirements.txt
	$(COMPILE) --group dev --constraints requirements.txt --no-annotate --output-file requirements-dev.txt

lint:
	$(BIN)/ruff check .
	$(BIN)/ruff format --check .
	$(BIN)/mypy

test:
	$(BIN)/pytest

openapi:
	$(BIN)/python -m flarepath.openapi > openapi.json
	cd .. && npx openapi-typescript server/openapi.json --output src/services/api/schema.d.ts
