<form class="console-rows soft" method="post" action="{% url url_name audience.model_name audience.item.id %}">
  <div class="console-row organising-follow-up">
    {% csrf_token %}
    <p class="console-grow">
      <span class="console-row-title">{{ member_count|floatformat:"g" }} {{ member_count|pluralize:"hasn’t,haven’t" }} {{ verb }}</span>
      <span class="console-caption">{% if state.sent_at %}{{ sent_prefix }} {{ state.sent_label }}{% else %}{{ hint }}{% endif %}</span>
    </p>
    {% if state.is_available %}
      <button class="console-button primary">{{ button_label }}</button>
    {% else %}
      <span class="console-caption">Once a day</span>
    {% endif %}
  </div>
</form>
