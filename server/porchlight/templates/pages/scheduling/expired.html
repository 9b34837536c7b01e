{% extends "pages/scheduling/layout.html" %}
{% from "pages/scheduling/macros.html" import render_contact_instruction %}
{% block heading %}{{ message }}{% endblock %}
{% block content %}
  {% if business %}
    <p>To book or change an appointment, {{ render_contact_instruction(business) }}.</p>
  {% else %}
    <p>Check that you opened the whole link, or ask the business to send you a new one.</p>
  {% endif %}
{% endblock %}
