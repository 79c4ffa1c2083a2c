{% extends "admin/base_site.html" %}
{% load unfold %}

{% block content %}
  <form method="post" enctype="multipart/form-data" class="console-page">
    {% csrf_token %}
    <h2 class="console-title">Choose your member list</h2>
    <p>Use a CSV or Excel (.xlsx) file of up to 20,000 rows and 5 MB. Only the Email column is required. You’ll see a preview before anyone is invited.</p>
    <div class="console-table">
      <table>
        <caption>Example</caption>
        <tr><th>Email</th><th>Name</th><th>Groups</th></tr>
        <tr><td>hana@example.org</td><td>Hana Müller</td><td>Committee, Coaches</td></tr>
        <tr><td>ben@example.org</td><td>Ben Whitaker</td><td></td></tr>
      </table>
    </div>
    {% include "unfold/helpers/field.html" with field=form.file %}
    <div class="console-buttons">
      {% component "unfold/components/button.html" with submit=1 %}Preview{% endcomponent %}
    </div>
  </form>
{% endblock %}
