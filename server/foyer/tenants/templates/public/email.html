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
    <div role="main" style="max-width: 480px; margin: 0 auto; overflow-wrap: anywhere;">
      <table role="presentation" style="margin-bottom: 12px; border-collapse: collapse;">
        <tr>
          {% if tenant.logo_url %}<td style="padding: 0 12px 0 0;"><img src="{{ tenant.logo_url }}" alt="" height="44" style="display: block; max-width: 132px; border-radius: 13px; object-fit: contain;"></td>{% endif %}
          <td style="padding: 0; font-weight: 600;">{{ tenant.name }}</td>
        </tr>
      </table>
      <div style="padding: 24px; border-radius: 24px; background: #ffffff;">
        <h1 style="margin: 0; font-size: 24px; line-height: 1.25; letter-spacing: -0.5px;">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </div>
      <div style="padding: 4px 24px; color: #4b5563; font-size: 14px;">
        {% if store_links %}
          <p style="margin-bottom: 6px;">{% blocktranslate %}Don’t have the {{ app_name }} app yet?{% endblocktranslate %}</p>
          {% for label, url in store_links %}
            <a href="{{ url }}" style="display: inline-block; margin: 2px 4px 2px 0; padding: 12px 20px; border-radius: 23px; background: #ffffff; color: #1f2937; font-weight: 600; text-decoration: none;">{{ label }}</a>
          {% endfor %}
        {% endif %}
        {% block footer %}{% endblock %}
      </div>
    </div>
  </body>
</html>
