from tests.account_fixtures import account, apple_sign_in, dependencies, job_queue

__all__ = ["account", "apple_sign_in", "dependencies", "job_queue"]
