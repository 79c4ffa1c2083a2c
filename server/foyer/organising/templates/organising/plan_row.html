{% load console l10n %}

<a class="organising-plan" href="{{ row.audience.url }}">
  <span class="console-row">
    <span class="organising-time">
      <strong class="console-row-title">{{ row.time_labels.0 }}</strong>
      <span class="console-caption">{{ row.time_labels.1 }}</span>
    </span>
    <span class="console-grow">
      <span class="console-row-title">{{ row.audience.item }}</span>
      <span class="console-caption">{{ row.summary }}</span>
      {% if row.missing_helper_count %}
        <span class="console-alert">{% render_icon "warning" %} {{ row.missing_helper_count }} helper{{ row.missing_helper_count|pluralize }} still needed</span>
      {% endif %}
    </span>
    {% render_icon "chevron_right" "console-chevron" %}
  </span>
  {% if row.is_today and not row.audience.item.cancelled_at %}
    <progress class="console-progress" value="{{ row.counts.going|unlocalize }}" max="{{ row.member_count|unlocalize }}" aria-hidden="true"></progress>
  {% endif %}
</a>
