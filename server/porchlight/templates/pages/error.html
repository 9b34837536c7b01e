{% extends "pages/base.html" %}
{% block heading %}{{ "Page not found" if status == 404 else "That didn't work" }}{% endblock %}
{% block content %}
  <p>{{ message }}</p>
{% endblock %}
