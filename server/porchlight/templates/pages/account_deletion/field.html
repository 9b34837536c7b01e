{% macro render_field(name, label, error) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    <input id="{{ name }}" name="{{ name }}" value="{{ request.form.get(name, '') }}" required
      {{- kwargs | xmlattr }} {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error %}
      <p id="error" class="field-error" role="alert">{{ error }}</p>
    {% endif %}
  </div>
{% endmacro %}
