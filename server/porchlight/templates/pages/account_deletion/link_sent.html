{% extends "pages/base.html" %}
{% block heading %}Check your email{% endblock %}
{% block content %}
  <p>If that address has a Porchlight account, we've sent it a link that works for 15 minutes.</p>
  <p class="muted">Nothing is deleted until you open the link and confirm.</p>
{% endblock %}
