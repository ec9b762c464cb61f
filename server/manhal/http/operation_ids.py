from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel


def build_operation_id(route: APIRoute) -> str:
    """Name an operation after its function, since the app's generated client uses that name."""
    return to_camel(route.name)
