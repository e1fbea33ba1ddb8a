"""Prints the OpenAPI document of the dev routes, from which the panel's and the browser tests' types are generated."""

import json
import sys

from fastapi import FastAPI

from dev.api.app import dev_router

if __name__ == "__main__":
    app = FastAPI(title="Keepsight dev routes", generate_unique_id_function=lambda route: route.name)
    app.include_router(dev_router)
    json.dump(app.openapi(), sys.stdout)
