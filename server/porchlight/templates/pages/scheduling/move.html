{% extends "pages/scheduling/layout.html" %}
{% block heading %}Pick a new time{% endblock %}
{% block subheading %}You're booked for {{ booking.start | format_day_and_time(business.zone_info) }}.{% endblock %}
{% block content %}
  {% if picker %}
    <div class="scheduling-header">
      <h2>{{ booking.title or "Your appointment" }}</h2>
      <p class="muted">{{ booking.interval.duration_minutes | format_duration }} · {{ business.timezone_name }}</p>
    </div>
  {% endif %}
  {% with page_endpoint = "appointment.show_move_page", submit_verb = "Move to" %}
    {% include "pages/scheduling/slot_picker.html" %}
  {% endwith %}
  <a class="button outline" href="{{ url_for('.show_appointment', token=token) }}">Keep my current time</a>
{% endblock %}
