{% extends "console/signed_out_page.html" %}

{% block content %}
  <div class="console-page">
    <h1 class="console-headline">{{ title }}</h1>
    {% include "console/typed_text.html" %}
    <a class="console-button primary large" href="{{ request.path }}" target="_blank">Sign in, in a new tab</a>
  </div>
{% endblock %}
