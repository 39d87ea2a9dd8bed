import orjson
from fastapi.responses import JSONResponse


class JsonResponse(JSONResponse):
    """Bypasses the route's response model, and embeds `orjson.Fragment` values verbatim."""

    def render(self, content: object) -> bytes:
        return orjson.dumps(content)
