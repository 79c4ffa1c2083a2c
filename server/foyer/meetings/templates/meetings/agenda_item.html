{% load console %}

<div class="console-bar">
  <input class="console-grow" type="text" name="{{ widget.name }}" value="{{ text|default:'' }}" aria-label="Agenda item">
  <button class="console-button round" type="button" aria-label="Remove agenda item" x-on:click="$el.parentElement.remove()">{% render_icon "close" %}</button>
</div>
