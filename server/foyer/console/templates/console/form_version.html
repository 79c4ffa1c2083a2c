{# A form that is shown again with its errors keeps the version with which it was opened. #}
{% firstof form_version request.POST.form_version as version %}
{% if version %}<input type="hidden" name="form_version" value="{{ version }}">{% endif %}

{% if version_conflicts %}
  <section class="console-card console-conflict" role="alert">
    <h3>Not saved yet: this was changed after you opened it</h3>
    <ul class="console-list">{{ version_conflicts|unordered_list }}</ul>
    <p>
      Your own changes are still below, and everything else is up to date. Check it, then save again.
      {% if request.FILES %}Choose your file again too.{% endif %}
    </p>
  </section>
{% endif %}
