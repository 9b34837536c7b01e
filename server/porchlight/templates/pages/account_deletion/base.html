{% extends "pages/base.html" %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('static', filename='form.css') }}">
  <link rel="stylesheet" href="{{ url_for('static', filename='account_deletion.css') }}">
{% endblock %}
