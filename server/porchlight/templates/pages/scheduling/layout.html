{% extends "pages/business_base.html" if business else "pages/base.html" %}
{% block head %}
  <meta name="robots" content="noindex">
  <link rel="stylesheet" href="{{ url_for('static', filename='scheduling.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='slot_picker.css') }}">
{% endblock %}
