/** Records what a phone would add to its calendar. */
export function createDeviceCalendar() {
  const entries = [];
  return {
    entries,
    async addEntry(entry) {
      entries.push(entry);
      return 'saved';
    },
  };
}
