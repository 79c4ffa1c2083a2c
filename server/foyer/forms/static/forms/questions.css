/* Only a choice has options. Those of another kind stay visible until they are cleared. */
tr:not(:has([value='choice']:checked, [value='multiple']:checked))
  > .field-options:has(textarea:placeholder-shown) {
  & > * {
    display: none;
  }

  @media (width < 64rem) {
    display: none !important;
  }
}
