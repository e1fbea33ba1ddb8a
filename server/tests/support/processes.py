import os
from contextlib import contextmanager

from benchmarks.deployment import ROLES, Deployment, create_stores


@contextmanager
def run_deployment(directory, variables, *, roles=ROLES):
    """Migrate, start `roles`, and yield the Deployment once they are ready."""
    deployment = Deployment(directory, os.environ | {"WORKER_CONCURRENCY": "2"} | variables)
    deployment.migrate_database()
    with deployment.run_processes(roles):
        yield deployment


@contextmanager
def run_production_processes(directory, *, smtp_url, process_names=ROLES):
    """Run a deployment on the PostgreSQL and Redis servers that the other tests use."""
    admin_url = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
    with (
        create_stores(admin_url=admin_url, redis_url=os.environ["REDIS_URL"]) as variables,
        run_deployment(directory, variables | {"SMTP_URL": smtp_url}, roles=process_names) as deployment,
    ):
        yield deployment
