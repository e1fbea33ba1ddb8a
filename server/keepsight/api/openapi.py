"""Prints the OpenAPI document: `python -m keepsight.api.openapi > openapi.json`."""

import json
import sys

from keepsight.api.app import create_app

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_app().openapi(), indent=2) + "\n")
