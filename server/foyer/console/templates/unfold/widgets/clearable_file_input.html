<div class="console-file">
  {% if widget.is_initial %}
    <img src="{{ widget.value.url }}" alt="Current picture">
    <label><input type="checkbox" class="{{ widget.class }}" name="{{ widget.checkbox_name }}" id="{{ widget.checkbox_id }}"> Remove this picture</label>
  {% endif %}
  {% include "unfold/widgets/clearable_file_input_small.html" %}
</div>
