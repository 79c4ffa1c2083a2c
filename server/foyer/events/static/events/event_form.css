/* Fields that the current choices leave unused are hidden, unless they show an error. */

form:has(#id_repeat_pattern [value='none']:checked)
  .form-row:has([name='repeat_weekdays'], [name='repeat_until'], [name='skipped_days']):not(
    :has(.errorlist)
  ),
form:has(#id_repeat_pattern [value^='monthly']:checked) .form-row:has([name='repeat_weekdays']),
form:has(#id_is_all_day:checked) div:has(> [name='starts_at_1'], > [name='ends_at_1']) {
  display: none;
}

#id_repeat_weekdays {
  flex-flow: row wrap;
  gap: 8px 20px;
}
