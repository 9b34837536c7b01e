{% extends "pages/base.html" %}
{% block heading %}This link has expired{% endblock %}
{% block content %}
  <p>Each link works once, for 15 minutes.</p>
  <a class="button" href="{{ url_for('.show_request_form') }}">Get a new link</a>
{% endblock %}
