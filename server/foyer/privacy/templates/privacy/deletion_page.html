{% extends "public/page.html" %}
{% load i18n %}

{% block title %}{% translate "Delete your data" %}{% endblock %}
