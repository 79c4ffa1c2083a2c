{% extends "organising/page.html" %}
{% load console %}

{% block main %}
  <form class="console-column organising-cancellation" method="post">
    {% csrf_token %}
    {% if form.following_count %}
      <div class="console-rows" role="radiogroup" aria-label="Dates to cancel">
        <label class="console-row">
          <span class="console-tick"><input type="radio" name="scope" value="single" {% if form.scope.value != "following" %}checked{% endif %}>{% render_icon "check" %}</span>
          <span class="console-row-title">Only this date</span>
        </label>
        <label class="console-row">
          <span class="console-tick"><input type="radio" name="scope" value="following" {% if form.scope.value == "following" %}checked{% endif %}>{% render_icon "check" %}</span>
          <span class="console-row-title">This and the following {{ form.following_count }}</span>
        </label>
      </div>
      {% for error in form.scope.errors %}<p class="console-message error" role="alert">{{ error }}</p>{% endfor %}
    {% endif %}
    <div class="console-field">
      <label for="id_reason">Reason</label>
      <textarea id="id_reason" name="reason" rows="2" maxlength="{{ form.reason.field.max_length }}">{{ form.reason.value|default:"" }}</textarea>
      {{ form.reason.errors }}
    </div>
    <div class="console-rows">
      <div class="console-row">
        <span class="console-disc soft">{% render_icon "send" %}</span>
        <p class="console-grow">
          <span class="console-row-title" data-scope="single">We’ll tell {{ affected_members }}</span>
          <span class="console-row-title" data-scope="following">We’ll tell each member once</span>
          <span class="console-caption">Everyone who is going or hasn’t replied, or their guardians</span>
        </p>
      </div>
    </div>
    <button class="console-button large danger">Cancel and tell them</button>
    <a class="console-button large" href="{{ back_url }}">Keep it</a>
  </form>
{% endblock %}
