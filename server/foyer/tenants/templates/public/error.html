{% extends "public/page.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
  <section class="card lead">
    <h1>{{ title }}</h1>
    <p>{{ advice }}</p>
  </section>
{% endblock %}
