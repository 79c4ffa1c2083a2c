<!doctype html>
{# Styles are inline, because mail programs drop style sheets. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Join {{ tenant.name }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f4f6; color: #1f2937; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
    <div role="main" style="max-width: 420px; margin: 0 auto; padding: 32px 24px; border-top: 6px solid {{ tenant.primary_color }}; border-radius: 16px; background: #ffffff; text-align: center; overflow-wrap: anywhere;">
      {% if tenant.logo_url %}<img src="{{ tenant.logo_url }}" alt="" height="72" style="max-width: 100%; border-radius: 16px; object-fit: contain;">{% endif %}
      <h1 style="margin: 12px 0; font-size: 24px; line-height: 1.25;">Join {{ tenant.name }}</h1>
      <p>{% block introduction %}{% endblock %}</p>
      <a id="open-app" href="{% block button_url %}{% endblock %}" style="display: block; margin: 24px 0; padding: 14px; border-radius: 12px; background: {{ tenant.primary_color }}; color: {{ button_text_color }}; font-weight: 600; text-decoration: none;">Open the app</a>
      <p id="code-section">
        Or enter this invite code in the app:<br>
        <strong id="invite-code" style="font: 600 22px/2 ui-monospace, Menlo, Consolas, monospace;">{{ invite_code }}</strong>
      </p>
      <div style="color: #4b5563; font-size: 14px;">{% block footer %}{% endblock %}</div>
    </div>
    {% block script %}{% endblock %}
  </body>
</html>
