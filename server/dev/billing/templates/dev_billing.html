{% extends "pages/base.html" %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('.static', filename='billing.css') }}">
{% endblock %}
{% block eyebrow %}Development{% endblock %}
{% block heading %}Billing{% endblock %}
{% block subheading %}Put a business on any plan. An open app follows at once.{% endblock %}

{% block content %}
  {% for business in businesses %}
    <form class="plans" method="post" action="{{ url_for('.set_subscription_status', business_id=business.id) }}">
      <h2>{{ business.name }} <span class="muted">/f/{{ business.slug }}</span></h2>
      {% for status in ["free", "trial", "paid", "lapsed"] %}
        <button class="button" name="status" value="{{ status }}" aria-pressed="{{ (business.subscription.status == status) | lower }}">
          {{ status | capitalize }}
        </button>
      {% endfor %}
    </form>
  {% else %}
    <p>Set up a business in the app first.</p>
  {% endfor %}
{% endblock %}
