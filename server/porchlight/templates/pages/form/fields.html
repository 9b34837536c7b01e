{# Each input's id and name are the key of its message in `errors`. #}

{% macro render_attributes(name, is_required=false) -%}
  {# The message for a missing contact is shown once, below the phone field. #}
  {% set error_name = "phone" if name == "email" and is_contact_missing else name %}
  id="{{ name }}" name="{{ name }}"
  {%- if is_required %} required{% endif %}
  {%- if error_name in errors %} aria-invalid="true" aria-describedby="{{ error_name }}-error"{% endif %}
  {#- The browser focuses the first such input. It refuses to in a cross-origin frame. #}
  {%- if error_name in errors and not variant.is_embedded %} autofocus{% endif %}
{%- endmacro %}

{% macro render_field(name, label, is_optional=false, hint=none) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}{% if is_optional %} <span>(optional)</span>{% endif %}</label>
    {{ caller() }}
    {% if name in errors %}
      <p class="field-error" id="{{ name }}-error" role="alert">{{ errors[name] }}</p>
    {% elif hint %}
      <p class="muted">{{ hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro render_input(name, type, is_required=false) %}
  <input type="{{ type }}" {{ render_attributes(name, is_required) }} value="{{ request.form.get(name, '') }}"{{ kwargs | xmlattr }}>
{% endmacro %}

{% macro render_custom_field(field) %}
  {% set name = "answers." ~ field.id %}
  {% set value = request.form.get(name, "") %}
  {% call render_field(name, field.label, is_optional=not field.required) %}
    {% if field.type == "longtext" %}
      <textarea rows="3" {{ render_attributes(name, field.required) }}>{{ value }}</textarea>
    {% elif field.type == "select" %}
      <div class="select">
        <select {{ render_attributes(name, field.required) }}>
          <option value="">Choose one</option>
          {% for option in field.options %}
            <option value="{{ option }}"{{ " selected" if option == value else "" }}>{{ option }}</option>
          {% endfor %}
        </select>
      </div>
    {% else %}
      {{ render_input(name, field.type, field.required, autocomplete="street-address" if field.is_address else none) }}
    {% endif %}
  {% endcall %}
{% endmacro %}
