import { fireEvent, screen } from '@testing-library/react-native';

import { buildEvent } from '../../../dev/fixtures/events';
import { renderApp } from '../../../dev/testing/renderApp';

it('repeats the title in the header once it has scrolled away', async () => {
  const event = buildEvent();
  renderApp({ url: `/events/${event.id}`, replies: { 'GET /events/{id}': event } });
  const title = await screen.findByText(event.title);

  fireEvent.scroll(title, { nativeEvent: { contentOffset: { y: 300 } } });

  expect(screen.getAllByText(event.title)).toHaveLength(2);
});
