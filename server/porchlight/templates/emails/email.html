{% set body = email.body %}
{% macro render_lines(text) %}{{ text.splitlines() | join("<br>" | safe) }}{% endmacro %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ email.subject }}</title>
    <style>
      body { margin: 0; }
      {% if body.heading %}body { background: #f4f7f5; }{% endif %}
      .letter, .page { font: 16px/24px -apple-system, "Segoe UI", Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
      .letter { padding: 16px; max-width: 560px; }
      .page { padding: 24px 12px; background: #f4f7f5; color: #0d0f0e; }
      .column { max-width: 520px; margin: 0 auto; }
      .header { padding: 24px; border-radius: 14px 14px 0 0; background: #204036; }
      .sender { margin: 0 0 6px; color: #c9e4d6; font-size: 12px; font-weight: 700; line-height: 18px; letter-spacing: 1px; text-transform: uppercase; }
      h1 { margin: 0; color: #ffffff; font: 700 26px/32px Georgia, serif; }
      .card { padding: 24px 24px 8px; border: 1px solid #e5ece9; border-top: 0; border-radius: 0 0 14px 14px; background: #ffffff; }
      p { margin: 0 0 16px; }
      .details { margin-bottom: 20px; padding: 8px 16px; border-radius: 10px; background: #f4f7f5; }
      .detail { padding: 8px 0; }
      .label { color: #5f6a66; font-size: 13px; font-weight: 600; line-height: 18px; }
      .button { display: inline-block; padding: 14px 24px; border-radius: 10px; background: #346556; color: #ffffff; font-weight: 700; text-decoration: none; }
      .footnote, .footer, .footer a { color: #5f6a66; font-size: 13px; line-height: 18px; }
      .page .footer { margin: 16px 0 0; text-align: center; }
    </style>
    {# A media query cannot be inlined, so its rules need !important to override those that are. #}
    <style data-css-inline="keep">
      @media (prefers-color-scheme: dark) {
        {% if body.heading %}body, .page { background: #121514 !important; color: #ecefed !important; }{% endif %}
        .card { border-color: #2a312e !important; background: #1b201e !important; }
        .details { background: #121514 !important; }
        .button { background: #7cc4ab !important; color: #0d1f19 !important; }
        .label, .footnote, .footer, .footer a { color: #9aa5a0 !important; }
      }
    </style>
  </head>
  <body>
    <div class="{{ 'page' if body.heading else 'letter' }}">
      <div class="{{ 'column' if body.heading else '' }}">
        {% if body.heading %}
          <div class="header">
            <p class="sender">{{ email.sender_name }}</p>
            <h1>{{ body.heading }}</h1>
          </div>
        {% endif %}
        <div class="{{ 'card' if body.heading else '' }}">
          {% for paragraph in body.paragraphs %}
            {# Only text that a member wrote gets links. #}
            <p>{{ render_lines(paragraph if email.is_automatic else paragraph | urlize) }}</p>
          {% endfor %}
          {% if body.details %}
            <div class="details">
              {% for label, value in body.details %}
                <div class="detail"><div class="label">{{ label }}</div>{{ render_lines(value) }}</div>
              {% endfor %}
            </div>
          {% endif %}
          {% if body.button %}
            <p><a class="button" href="{{ body.button.url }}">{{ body.button.label }}</a></p>
          {% endif %}
          {% if body.footnote %}
            <p class="footnote">{{ body.footnote }}</p>
          {% endif %}
        </div>
        <p class="footer">
          {{ email.sender_name }}
          {% if email.sender_phone %} · {{ email.sender_phone }}{% endif %}
          {% if email.privacy_policy_url %} · <a href="{{ email.privacy_policy_url }}">Privacy policy</a>{% endif %}
        </p>
      </div>
    </div>
  </body>
</html>
