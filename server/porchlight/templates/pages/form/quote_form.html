{% extends "pages/form/layout.html" %}
{% from "pages/form/fields.html" import render_attributes, render_custom_field, render_field, render_input with context %}
{% block heading %}Request a quote{% endblock %}
{% block subheading %}Tell us about the job and we'll get back to you.{% endblock %}
{% block metadata %}
  <meta name="description" content="{{ self.subheading() }}">
  <meta property="og:title" content="Request a quote from {{ business.name }}">
  <meta property="og:description" content="{{ self.subheading() }}">
{% endblock %}
{% block content %}
  {% if is_rate_limited %}
    <p class="notice" role="alert">
      <strong>Your request hasn't been sent yet.</strong>
      Too many have come from your connection. Wait 10 minutes, then send it again.
      {% if business.phone %}If it can't wait, call {{ business.phone }}.{% endif %}
    </p>
  {% elif errors and variant.is_embedded %}
    <p class="notice"><strong>Your request hasn't been sent yet.</strong> Check the fields marked below.</p>
  {% endif %}
  <form class="quote-form" method="post" novalidate {% if business.is_photo_upload_enabled %}enctype="multipart/form-data"{% endif %}>
    {% call render_field("name", "Name") %}
      {{ render_input("name", "text", is_required=true, autocomplete="name", autocapitalize="words") }}
    {% endcall %}
    <div class="field-pair">
      {% call render_field("email", "Email") %}
        {{ render_input("email", "email", autocomplete="email") }}
      {% endcall %}
      {% call render_field("phone", "Phone", hint="Email or phone: one is enough.") %}
        {{ render_input("phone", "tel", autocomplete="tel") }}
      {% endcall %}
    </div>
    {% for field in fields %}
      {{ render_custom_field(field) }}
    {% endfor %}
    {% if business.is_photo_upload_enabled %}
      {% set photo_hint = "Up to %d photos, %d MB each." | format(max_photo_count, max_photo_megabytes) %}
      {% call render_field("photos", "Photos", is_optional=true, hint=photo_hint) %}
        <input type="file" {{ render_attributes("photos") }} accept="image/*,.heic,.heif" multiple data-max-count="{{ max_photo_count }}" data-max-megabytes="{{ max_photo_megabytes }}">
      {% endcall %}
      {% if request.files.get("photos") %}
        <p class="notice">Choose your photos again before you send.</p>
      {% endif %}
      <script nonce="{{ nonce }}" type="module">{% include "pages/form/photo_validation.js" %}</script>
    {% endif %}
    {# The honeypot. Browsers and password managers do not autofill an input that is not rendered. #}
    <div hidden>
      <label>Leave blank <input type="text" name="leaveBlank" autocomplete="off" tabindex="-1"></label>
    </div>
    {% for name, value in hidden_values.items() %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <button class="button" type="submit">Send request</button>
  </form>
  <script nonce="{{ nonce }}" type="module">{% include "pages/form/submit_progress.js" %}</script>
{% endblock %}
