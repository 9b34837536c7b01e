{# The scheduling page cannot be framed, so the embedded form opens it in a new tab. #}
{% set target = "_blank" if variant.is_embedded else "_self" %}
<link rel="stylesheet" href="{{ url_for('static', filename='scheduling.css') }}">
<section class="scheduling-offer">
  <div class="scheduling-header">
    <h2>Want to pick a time now?</h2>
    <p class="muted">
      {{ business.self_booking_title }} · {{ business.self_booking_duration_minutes | format_duration }} · {{ business.timezone_name }}
    </p>
  </div>
  {% for day, slots in offer.slots_by_date.items() %}
    <div class="slot-grid">
      <h3>{{ day | format_day }}</h3>
      {% for slot in slots %}
        <a class="slot" target="{{ target }}" rel="noreferrer"
           href="{{ url_for('scheduling.show_scheduling_page', token=offer.token, start=slot.start.isoformat()) }}"
           aria-label="{{ slot.start | format_day_and_time(business.zone_info) }}">{{ slot.start | format_clock_time(business.zone_info) }}</a>
      {% endfor %}
    </div>
  {% endfor %}
  <a class="button" target="{{ target }}" rel="noreferrer" href="{{ url_for('scheduling.show_scheduling_page', token=offer.token) }}">See all times</a>
</section>
