from manhal.billing.reconciliation import RECONCILE_SUBSCRIPTIONS_JOB
from manhal.jobs.cleanup import PURGE_MESSAGES_JOB
from manhal.jobs.job import Job

JOBS: list[Job] = [
    PURGE_MESSAGES_JOB,
    RECONCILE_SUBSCRIPTIONS_JOB,
]
