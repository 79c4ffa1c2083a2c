{% if not request.console_access.organiser.name %}
  <div class="console-rows soft">
    <div class="console-row organising-follow-up">
      <p class="console-grow">
        <span class="console-row-title">What’s your name?</span>
        <span class="console-caption">Add it so that members know who you are.</span>
      </p>
      <a class="console-button primary" href="{% url 'admin:change_name' %}">Add name</a>
    </div>
  </div>
{% endif %}
