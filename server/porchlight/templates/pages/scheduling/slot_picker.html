{% from "pages/scheduling/macros.html" import render_contact_instruction %}

{% set page_url = url_for(page_endpoint, token=token) %}

{% macro render_week_link(label, day, icon_path) %}
  {% set icon %}<svg viewBox="0 0 24 24" aria-hidden="true"><path d="{{ icon_path }}"/></svg>{% endset %}
  {% if day %}
    <a class="week-link" href="{{ page_url }}&amp;date={{ day }}" aria-label="{{ label }}">{{ icon }}</a>
  {% else %}
    <span class="week-link">{{ icon }}</span>
  {% endif %}
{% endmacro %}

{% if picker is none %}
  <div class="empty-state">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M4 9h16M8 3v3m8-3v3M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2Z"/></svg>
    <h2>No times are open right now</h2>
    <p class="muted">To arrange one, {{ render_contact_instruction(business) }}.</p>
  </div>
{% else %}
  {% if picker.is_requested_slot_taken %}
    <p class="notice" role="alert">Sorry, that time is no longer available. Please pick another.</p>
  {% endif %}
  <nav aria-label="Dates">
    <div class="week-header">
      <h3>{{ picker.selected_date.strftime("%B %Y") }}</h3>
      {{ render_week_link("Earlier dates", picker.previous_week_date, "m15 5-7 7 7 7") }}
      {{ render_week_link("Later dates", picker.next_week_date, "m9 5 7 7-7 7") }}
    </div>
    <div class="week">
      {% for day in picker.week_dates %}
        {% set content %}{{ day.strftime("%a") }} <strong>{{ day.day }}</strong>{% endset %}
        {% if day in picker.slots_by_date %}
          <a class="day" href="{{ page_url }}&amp;date={{ day }}"{% if day == picker.selected_date %} aria-current="date"{% endif %}>{{ content }}</a>
        {% else %}
          <a class="day" role="link" aria-disabled="true">{{ content }}</a>
        {% endif %}
      {% endfor %}
    </div>
  </nav>
  <form method="post" action="{{ page_url }}">
    <div class="slot-grid" role="group" aria-label="Times on {{ picker.selected_date | format_day }}">
      {% for slot in picker.slots %}
        <input id="slot-{{ loop.index }}" type="radio" name="start" value="{{ slot.start.isoformat() }}" required{% if slot.start == picker.requested_start %} checked{% endif %}>
        <label class="slot" for="slot-{{ loop.index }}">{{ slot.start | format_clock_time(business.zone_info) }}</label>
        {# CSS displays only the button of the checked slot, so its label needs no script. #}
        <button class="button slot-submit">{{ submit_verb }} {{ slot.start | format_day_and_time(business.zone_info) }}</button>
      {% endfor %}
      <p class="button slot-prompt">Choose a time</p>
    </div>
  </form>
{% endif %}
