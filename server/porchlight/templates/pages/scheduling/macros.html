{% macro render_booking_summary(booking, business) %}
  {% set zone = business.zone_info %}
  {% set start = booking.start.astimezone(zone) %}
  <div class="booking-summary {{ booking.status }}">
    <p class="date-tile" aria-hidden="true"><span>{{ start.strftime("%b") }}</span>{{ start.day }}</p>
    <div>
      <h2>{{ booking.start | format_day_and_time(zone) }}</h2>
      <p class="muted">
        {% if booking.title %}{{ booking.title }} · {% endif %}
        {{ booking.interval.duration_minutes | format_duration }} · {{ business.timezone_name }}
      </p>
    </div>
  </div>
{% endmacro %}

{# Completes a sentence such as "To change it, …". #}
{% macro render_contact_instruction(business) -%}
  {% if business.phone -%}
    call {{ business.name }} at <a class="phone" href="tel:{{ business.phone | replace(' ', '') }}">{{ business.phone }}</a>
  {%- else -%}
    contact {{ business.name }}, or reply to any email from them
  {%- endif %}
{%- endmacro %}
