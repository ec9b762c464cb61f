from celery import Celery

from manhal.database.settings import CONNECT_TIMEOUT_SECONDS, DatabaseSettings
from manhal.jobs.settings import JobSettings


def create_celery_app(settings: JobSettings, database_settings: DatabaseSettings) -> Celery:
    """Return an app without tasks. It connects to the broker on first use."""
    transport_options: dict[str, object]
    if settings.broker_url:
        broker_url = settings.broker_url.get_secret_value()
        transport_options = {"socket_connect_timeout": CONNECT_TIMEOUT_SECONDS}
    else:
        broker_url = f"sqla+{database_settings.sqlalchemy_url.render_as_string(False)}"
        transport_options = {
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
            "pool_pre_ping": True,
        }
    app = Celery("manhal", broker=broker_url, set_as_current=False)
    app.conf.update(
        broker_transport_options=transport_options,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return app
