{% extends "pages/scheduling/layout.html" %}
{% from "pages/scheduling/macros.html" import render_booking_summary %}
{% block heading %}You're already booked{% endblock %}
{% block subheading %}You can hold one appointment at a time.{% endblock %}
{% block content %}
  {{ render_booking_summary(booking, business) }}
  {# Posting the booking's own start creates nothing, and redirects to its management page. #}
  <form method="post" action="{{ url_for('scheduling.book_slot', token=token) }}">
    <button class="button" name="start" value="{{ booking.start.isoformat() }}">Manage appointment</button>
  </form>
{% endblock %}
