{% extends "public/page.html" %}
{% load i18n %}

{% block title %}{{ event.title }}{% endblock %}

{% block content %}
  <section class="card lead">
    {% if cover %}<img class="cover" src="{{ cover.url }}" alt="">{% endif %}
    <div class="heading">
      <p class="eyebrow">{{ period }}</p>
      <h1>{{ event.title }}</h1>
      {% if details %}<p>{{ details }}</p>{% endif %}
    </div>
    {% if event.cancelled_at %}
      <p class="note danger" role="status">{% translate "This event is cancelled." %} {{ event.cancellation_reason }}</p>
    {% else %}
      {% if error_message %}<p class="note danger" role="alert">{{ error_message }}</p>{% endif %}
      {% include "delivery/reply_status.html" %}
      <form method="post" class="button-row">
        {% if is_release_final %}
          <button class="button danger" name="action" value="decline">{% translate "Give up the place" %}</button>
        {% elif "decline" in actions %}
          <button class="button" name="action" value="decline">{% translate "Not going" %}</button>
        {% endif %}
        {% if "attend" in actions %}<button class="button primary" name="action" value="attend">{% translate "Attend" %}</button>{% endif %}
        {% if "join_waitlist" in actions %}<button class="button primary" name="action" value="join_waitlist">{% translate "Join waitlist" %}</button>{% endif %}
        {% if "leave_waitlist" in actions %}<button class="button" name="action" value="leave_waitlist">{% translate "Leave waitlist" %}</button>{% endif %}
      </form>
      {% if is_release_final %}
        <p class="caption">{% translate "The event is full, so a place that is given up can’t be taken back." %}</p>
      {% elif "leave_waitlist" in actions %}
        <p class="caption">{% translate "Joining again later starts at the end of the waitlist." %}</p>
      {% endif %}
    {% endif %}
  </section>
  {% if event.description and not event.cancelled_at %}
    <section class="card">{{ event.description|urlize|linebreaks }}</section>
  {% endif %}
  {% include "public/store_links.html" %}
{% endblock %}
