{% extends "pages/base.html" %}
{% block heading %}Account deleted{% endblock %}
{% block content %}
  <p>Your account is gone, and you're signed out everywhere. Thanks for using Porchlight.</p>
{% endblock %}
