{% extends "pages/base.html" %}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('fake_google.static', filename='fake_google.css') }}">
{% endblock %}
{% block eyebrow %}Fake Google · development only{% endblock %}
