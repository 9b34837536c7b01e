{% extends "pages/form/layout.html" %}
{# Analytics tags record the title, so it omits the customer's name. #}
{% block title %}Request sent · {{ business.name }}{% endblock %}
{% block heading %}Thanks, {{ lead.first_name }}{% endblock %}
{% block subheading %}<span class="multiline">{{ business.thank_you_text }}</span>{% endblock %}
{% block data_layer_events %}
  {% if is_new_lead %}
    // Back and Forward run a cached copy of this page again.
    if (performance.getEntriesByType('navigation')[0]?.type !== 'back_forward') {
      window.dataLayer.push({ event: 'generate_lead' });
    }
  {% endif %}
{% endblock %}
{% block content %}
  {% if offer %}
    {% include "pages/scheduling_offer.html" %}
  {% endif %}
  <section class="confirmation">
    <div class="confirmation-header">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m7 12.5 3.5 3.5L17 9"/></svg>
      <div>
        <h2>Request sent</h2>
        <p class="muted">Spotted a mistake? Go back and send it again.</p>
      </div>
    </div>
    <dl>
      {% for label, value in details %}
        <dt class="muted">{{ label }}</dt>
        <dd class="multiline">{{ value }}</dd>
      {% endfor %}
    </dl>
  </section>
{% endblock %}
