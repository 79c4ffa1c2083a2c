/* Seven columns do not fit side by side, so a wide row stacks them in pairs. */
@media (width >= 48rem) {
  .model-membership .console-results tr {
    display: grid;
    grid-template:
      'checkbox name status groups invitation'
      'checkbox email role family invitation' / 32px minmax(0, 1fr) 140px minmax(0, 1fr) 130px;
    align-content: center;
    align-items: center;
    min-height: 60px;
    padding-block: 8px;

    & > :is(th, td) { height: auto; padding-block: 0; border: 0; overflow-wrap: anywhere; }

    /* In the order of MembershipAdmin.list_display. */
    & > :nth-child(1) { grid-area: checkbox; }

    & > :nth-child(2) { grid-area: name; }

    & > :nth-child(3) { grid-area: status; }

    & > :nth-child(4) { grid-area: role; }

    & > :nth-child(5) { grid-area: groups; }

    & > :nth-child(6) { grid-area: family; }

    & > :nth-child(7) { grid-area: email; }

    & > :nth-child(8) { grid-area: invitation; padding: 0; }

    /* A cell whose pair is empty takes both lines. */
    &:has(.field-get_email:empty) > .field-get_name,
    &:has(.field-format_role:empty) > .field-render_status,
    &:has(.field-get_family:empty) > .field-get_groups,
    &:has(.field-get_groups:empty) > .field-get_family { grid-row: 1 / -1; }

    & .console-row-button { display: block; padding-block: 2px; }
  }

  .model-membership .console-results thead tr { border-bottom: 1px solid var(--surface-muted); }
}
