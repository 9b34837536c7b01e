{% extends "pages/scheduling/layout.html" %}
{% block heading %}Pick a time{% endblock %}
{% block subheading %}{% if picker %}Hi {{ link.lead.first_name }}, choose what works for you.{% endif %}{% endblock %}
{% block content %}
  {% if picker %}
    <div class="scheduling-header">
      <h2>{{ title or "Your appointment" }}</h2>
      <p class="muted">{{ link.duration_minutes | format_duration }} · {{ business.timezone_name }}</p>
    </div>
  {% endif %}
  {% with page_endpoint = "scheduling.show_scheduling_page", submit_verb = "Book" %}
    {% include "pages/scheduling/slot_picker.html" %}
  {% endwith %}
{% endblock %}
