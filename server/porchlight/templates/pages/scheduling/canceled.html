{% extends "pages/scheduling/layout.html" %}
{% from "pages/scheduling/macros.html" import render_booking_summary, render_contact_instruction %}
{% block heading %}Appointment canceled{% endblock %}
{% block subheading %}There's nothing more you need to do.{% endblock %}
{% block content %}
  {{ render_booking_summary(booking, business) }}
  <p>To arrange another time, {{ render_contact_instruction(business) }}.</p>
{% endblock %}
