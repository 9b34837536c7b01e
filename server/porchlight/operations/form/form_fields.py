from porchlight.models import FieldType, FormField, Member, db
from porchlight.operations.common.permissions import require_owner
from porchlight.schemas.form import FormFieldRequest, QuoteFormRequest


def build_default_form_fields() -> list[FormField]:
    return [
        FormField(order=0, label="What do you need done?", type=FieldType.LONGTEXT),
        FormField(order=1, label="Address", type=FieldType.TEXT, is_address=True),
    ]


def replace_form(member: Member, form: QuoteFormRequest) -> None:
    """Replace the custom fields and the thank-you text. A stored field keeps its id."""
    require_owner(member)
    business = member.business
    # Without the row lock, two concurrent saves would each insert their own new fields.
    db.session.refresh(business, ["thank_you_text"], with_for_update={"key_share": True})

    stored_fields = {field.id: field for field in business.form_fields}
    fields = []
    for order, definition in enumerate(form.fields):
        stored_field = stored_fields.pop(definition.id, None) if definition.id else None
        fields.append(_apply_definition(stored_field or FormField(), definition, order))

    business.form_fields = fields
    business.thank_you_text = form.thank_you_text
    db.session.commit()


def _apply_definition(field: FormField, definition: FormFieldRequest, order: int) -> FormField:
    field.label = definition.label
    field.type = definition.type
    field.options = definition.options
    field.required = definition.required
    field.is_address = definition.is_address
    field.order = order
    return field
