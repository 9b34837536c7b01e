{% extends "pages/business_base.html" %}
{# Scripts are inline because the page has a budget of four requests. #}
{% block head %}
  <link rel="stylesheet" href="{{ url_for('static', filename='form.css') }}">
  {% if gtm_id %}
    <script nonce="{{ nonce }}">
      window.dataLayer = [{ 'gtm.start': Date.now(), event: 'gtm.js' }];
      {% block data_layer_events %}{% endblock %}
    </script>
    <script nonce="{{ nonce }}" async src="https://www.googletagmanager.com/gtm.js?id={{ gtm_id }}"></script>
  {% endif %}
  {% block metadata %}{% endblock %}
{% endblock %}
{% block footer %}
  {{ super() }}
  {% if gtm_id %}
    <noscript><iframe hidden title="Tag Manager" src="https://www.googletagmanager.com/ns.html?id={{ gtm_id }}"></iframe></noscript>
  {% endif %}
  {% if variant.is_embedded %}
    <script nonce="{{ nonce }}" data-request-method="{{ request.method }}">{% include "pages/form/frame.js" %}</script>
  {% endif %}
{% endblock %}
