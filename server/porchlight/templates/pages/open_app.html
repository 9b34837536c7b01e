{% extends "pages/base.html" %}
{% block head %}
  <meta name="robots" content="noindex">
  <meta http-equiv="refresh" content="0; url={{ app_url }}">
{% endblock %}
{% block heading %}Continue in the app{% endblock %}
{% block subheading %}This link opens Porchlight on your phone.{% endblock %}
{% block content %}
  <a class="button" href="{{ app_url }}">Open Porchlight</a>
  <p class="muted">
    Nothing happening? Open the same email on the phone where Porchlight is installed. The link will
    still work there.
  </p>
{% endblock %}
