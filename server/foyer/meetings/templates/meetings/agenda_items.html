<div class="console-field" x-data="{ addedCount: 0 }">
  {% for item in widget.subwidgets %}{% include "meetings/agenda_item.html" with text=item.value %}{% endfor %}
  <template x-for="index in addedCount">{% include "meetings/agenda_item.html" %}</template>
  <div><button class="console-button soft" type="button" x-on:click="addedCount++">Add agenda item</button></div>
</div>
