from psycopg import sql


class DatabaseOutage:
    """Disconnects one temporary database. The other databases of its server are unaffected."""

    def __init__(self, maintenance_connection, database_name):
        self._connection = maintenance_connection
        self._name = database_name

    def start(self):
        self._allow_connections(False)
        self._connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
            [self._name],
        )

    def end(self):
        self._allow_connections(True)

    def is_query_blocked(self):
        query = "SELECT FROM pg_stat_activity WHERE datname = %s AND wait_event_type = 'Lock'"
        return self._connection.execute(query, [self._name]).rowcount > 0

    def _allow_connections(self, is_allowed):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        self._connection.execute(statement.format(sql.Identifier(self._name), is_allowed))
