from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)


class QuerySchema(RequestSchema):
    @model_validator(mode="before")
    @classmethod
    def omit_empty_values(cls, parameters: dict[str, object]) -> dict[str, object]:
        return {name: value for name, value in parameters.items() if value != ""}


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        # Otherwise each field of each row costs a failed lookup of its camelCase attribute.
        validate_by_alias=False,
        serialize_by_alias=True,
        from_attributes=True,
    )


class PageQuery(QuerySchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=100)


class ErrorBody(ResponseSchema):
    code: str
    message: str
    fields: dict[str, str] | None = None
