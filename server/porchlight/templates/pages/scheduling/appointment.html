{% extends "pages/scheduling/layout.html" %}
{% from "pages/scheduling/macros.html" import render_booking_summary, render_contact_instruction %}
{% block heading %}You're booked{% endblock %}
{% block subheading %}See you then, {{ booking.lead.first_name }}.{% endblock %}
{% block content %}
  {% if error_message %}
    <p class="notice" role="alert">{{ error_message }}</p>
  {% endif %}
  {{ render_booking_summary(booking, business) }}
  {% if can_cancel %}
    <p class="muted">
      Keep this link in case your plans change.
      {% if not can_move %}To change the time, {{ render_contact_instruction(business) }}.{% endif %}
    </p>
    <div class="actions">
      {% if can_move %}
        <a class="button outline" href="{{ url_for('.show_move_page', token=token) }}">Change the time</a>
      {% endif %}
      <a class="button outline danger" href="{{ url_for('.show_cancellation_page', token=token) }}">Cancel appointment</a>
    </div>
  {% else %}
    <p>It's too close to the appointment to change it online. To cancel or move it, {{ render_contact_instruction(business) }}.</p>
  {% endif %}
{% endblock %}
