import { listChannels } from './kinds';
import openApi from '../../../server/openapi.json';

it('has a channel for every kind in openapi.json', () => {
  const { kind } = openApi.components.schemas.NotificationPreferenceRequest.properties;

  expect(listChannels().map(({ id }) => id)).toEqual(kind.enum);
});

it('translates the name of every channel', () => {
  expect(listChannels().filter(({ id, name }) => name.includes(id))).toEqual([]);
});
