{% if page.has_other_pages %}
  <nav class="console-pagination" aria-label="Pages">
    <p class="console-caption console-grow">{{ page.start_index|floatformat:"g" }}–{{ page.end_index|floatformat:"g" }} of {{ page.paginator.count|floatformat:"g" }}</p>
    {% if page.has_previous %}<a class="console-button surface" href="{% querystring p=page.previous_page_number %}">Previous</a>{% endif %}
    {% if page.has_next %}<a class="console-button surface" href="{% querystring p=page.next_page_number %}">Next</a>{% endif %}
  </nav>
{% endif %}
