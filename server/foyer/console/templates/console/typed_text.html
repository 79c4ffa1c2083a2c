<p>Nothing was saved. You can copy what you typed:</p>
<section class="console-card console-typed-text">
  {% for label, text in typed_text.items %}
    <h3>{{ label|capfirst }}</h3>
    <p>{{ text|linebreaksbr }}</p>
  {% endfor %}
</section>
