{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="post" enctype="multipart/form-data" class="console-page">
    {% csrf_token %}
    <h2 class="console-title">Choose your member list</h2>
    <p>Use a CSV or Excel (.xlsx) file of up to 20,000 rows and 5 MB. Take it as it is: each member only needs an e-mail address, their own or a guardian’s. You’ll check the columns and see a preview before anything changes.</p>
    <div class="console-table">
      <table>
        <caption>Example</caption>
        <tr><th>Name</th><th>Email</th><th>Parent</th><th>Groups</th></tr>
        <tr><td>Hana Müller</td><td>hana@example.org</td><td></td><td>Committee, Coaches</td></tr>
        <tr><td>Ben Reed</td><td>jo@example.org</td><td>Jo Reed</td><td>Juniors</td></tr>
      </table>
    </div>
    {% include "unfold/helpers/field.html" with field=form.file %}
    <div class="console-buttons">
      {% component "unfold/components/button.html" with submit=1 %}Preview{% endcomponent %}
    </div>
  </form>
{% endblock %}
