<!doctype html>
{% load i18n %}{% get_current_language as language %}
{# The layout of a branded e-mail. Styles are inline, because mail programs drop style sheets. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ tenant.name }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f4f6; color: #1f2937; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
    <div role="main" style="max-width: 420px; margin: 0 auto; padding: 32px 24px; border-radius: 24px; background: #ffffff; text-align: center; overflow-wrap: anywhere;">
      {% if tenant.logo_url %}<img src="{{ tenant.logo_url }}" alt="" height="72" style="max-width: 100%; border-radius: 20px; object-fit: contain;">{% endif %}
      <h1 style="margin: 12px 0; font-size: 24px; line-height: 1.25;">{% block heading %}{% endblock %}</h1>
      <p>{% block introduction %}{% endblock %}</p>
      <a href="{% block button_url %}{% endblock %}" style="display: block; margin: 24px 0; padding: 14px; border-radius: 26px; background: {{ tenant.primary_color }}; color: {{ button_text_color }}; font-weight: 600; text-decoration: none;">{% block button_label %}{% endblock %}</a>
      {% block details %}{% endblock %}
      {% if store_links %}
        <p style="margin: 24px 0 8px;">{% blocktranslate %}Don’t have the {{ app_name }} app yet?{% endblocktranslate %}</p>
        <p style="margin: 0 0 24px;">
          {% for label, url in store_links %}
            <a href="{{ url }}" style="display: inline-block; margin: 4px; padding: 10px 20px; border-radius: 22px; background: #eceef0; color: #1f2937; font-weight: 600; text-decoration: none;">{{ label }}</a>
          {% endfor %}
        </p>
      {% endif %}
      <div style="color: #4b5563; font-size: 14px;">{% block footer %}{% endblock %}</div>
    </div>
  </body>
</html>
