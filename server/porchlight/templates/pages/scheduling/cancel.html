{% extends "pages/scheduling/layout.html" %}
{% from "pages/scheduling/macros.html" import render_booking_summary %}
{% block heading %}Cancel this appointment?{% endblock %}
{% block subheading %}The time will open up for other customers.{% endblock %}
{% block content %}
  {{ render_booking_summary(booking, business) }}
  <form class="actions" method="post">
    <button class="button danger">Yes, cancel it</button>
    <a class="button outline" href="{{ url_for('.show_appointment', token=token) }}">Keep my appointment</a>
  </form>
{% endblock %}
