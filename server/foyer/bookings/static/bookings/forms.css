.weekday-hours {
  display: grid;
  gap: 6px;
  max-width: 420px;
  width: 100%;
}

.weekday-hours-row {
  align-items: center;
  display: grid;
  gap: 8px;
  grid-template-columns: 34px minmax(0, 1fr) minmax(0, 1fr) auto;
}

.weekday-hours-row [type='time'] {
  padding-inline: 6px;
}

.weekday-hours-row:has(:checked) [type='time'] {
  opacity: 0.35;
}

.weekday-hours-row label,
.conflict-confirmation {
  accent-color: var(--primary-text);
  align-items: center;
  display: flex;
  gap: 6px;
  min-height: 44px;
}

.conflict-confirmation {
  color: var(--text);
  font-weight: 600;
  gap: 12px;
}

/* A 12-hour time needs the width of the picker's icon. */
@media (width < 480px) {
  .weekday-hours-row ::-webkit-calendar-picker-indicator {
    display: none;
  }
}

/* Below this width, two 12-hour times need a line of their own. */
@media (width < 390px) {
  .weekday-hours-row {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    row-gap: 0;
  }

  .weekday-hours-row label {
    grid-area: 1 / 2;
  }
}
