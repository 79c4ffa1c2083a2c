{% extends "organising/page.html" %}

{% block main %}
  <form method="post" enctype="multipart/form-data" class="console-column">
    {% csrf_token %}
    <ul class="console-rows">
      <li class="console-row">Take your Excel (.xlsx) or CSV file as it is, with up to 20,000 rows and 5 MB.</li>
      <li class="console-row">Each member needs an e-mail address: their own or a guardian’s.</li>
      <li class="console-row">You check the columns, groups and families before anything changes.</li>
    </ul>
    {% include "unfold/helpers/field.html" with field=form.file %}
    <div class="console-buttons">
      <button class="console-button primary">Preview</button>
    </div>
  </form>
{% endblock %}
