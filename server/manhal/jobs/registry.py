from manhal.account.purge import PURGE_GUESTS_JOB, PURGE_NONCES_JOB
from manhal.account.revocation import REVOKE_GRANT_JOB, REVOKE_PENDING_GRANTS_JOB
from manhal.analytics.service import PURGE_TRACKED_EVENTS_JOB
from manhal.billing.reconciliation import RECONCILE_SUBSCRIPTIONS_JOB
from manhal.jobs.cleanup import PURGE_MESSAGES_JOB
from manhal.jobs.job import Job
from manhal.pregeneration.job import PREGENERATE_TEXT_JOB
from manhal.reports.delivery import MAIL_REPORT_JOB, QUEUE_REPORTS_JOB

JOBS: list[Job] = [
    MAIL_REPORT_JOB,
    PREGENERATE_TEXT_JOB,
    PURGE_GUESTS_JOB,
    PURGE_MESSAGES_JOB,
    PURGE_NONCES_JOB,
    PURGE_TRACKED_EVENTS_JOB,
    QUEUE_REPORTS_JOB,
    RECONCILE_SUBSCRIPTIONS_JOB,
    REVOKE_GRANT_JOB,
    REVOKE_PENDING_GRANTS_JOB,
]
