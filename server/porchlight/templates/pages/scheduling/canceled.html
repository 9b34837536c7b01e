{% extends "pages/scheduling/layout.html" %}
{% from "pages/scheduling/macros.html" import render_booking_summary, render_contact_instruction %}
{% block heading %}Appointment canceled{% endblock %}
{% block subheading %}There's nothing more you need to do.{% endblock %}
{% block content %}
  {{ render_booking_summary(booking, business) }}
  <p class="muted">To arrange another time, send a new request or {{ render_contact_instruction(business) }}.</p>
  <a class="button outline" href="{{ url_for('quote_form.show_quote_form', prefix='f', slug=business.slug) }}">Send a new request</a>
{% endblock %}
