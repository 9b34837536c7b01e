{# Renders without the database, so it knows neither the business nor the labels of its fields. #}
{% extends "pages/base.html" %}
{% block head %}<link rel="stylesheet" href="{{ url_for('static', filename='form.css') }}">{% endblock %}
{% block eyebrow %}Request a quote{% endblock %}
{% block heading %}Please send that again{% endblock %}
{% block content %}
  <p class="notice" role="alert">
    <strong>We couldn't confirm your request.</strong>
    Something went wrong on our side. Everything you typed is kept, so wait a moment and send it again.
  </p>
  <form class="quote-form" method="post" enctype="multipart/form-data">
    {% for name, value in request.form.items() %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    {% if request.files.get("photos") %}
      <div class="field">
        <label for="photos">Choose your photos again</label>
        <input type="file" id="photos" name="photos" accept="image/*,.heic,.heif" multiple>
      </div>
    {% endif %}
    <button class="button" type="submit">Send again</button>
  </form>
  {% if variant.is_embedded %}
    <script nonce="{{ nonce }}" data-request-method="POST">{% include "pages/form/frame.js" %}</script>
  {% endif %}
{% endblock %}
