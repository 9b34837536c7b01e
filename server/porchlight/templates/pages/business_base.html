{% extends "pages/base.html" %}
{% block eyebrow %}{{ business.name }}{% endblock %}
{% block footer %}
  {% if business.phone or business.privacy_policy_url %}
    <footer class="column footer muted">
      {% if business.phone %}
        <p>Prefer to talk? <a href="tel:{{ business.phone | replace(' ', '') }}" target="_top">{{ business.phone }}</a></p>
      {% endif %}
      {% if business.privacy_policy_url %}
        <p><a href="{{ business.privacy_policy_url }}" target="_blank" rel="noopener">Privacy policy</a></p>
      {% endif %}
    </footer>
  {% endif %}
{% endblock %}
