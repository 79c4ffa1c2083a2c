import { splitLinks } from './links';

it.each([
  ['Check example.org/river.', ['https://example.org/river']],
  ['The plan (http://example.org/a?b=1) is new', ['http://example.org/a?b=1']],
  ['Ask lena@example.org, please', ['mailto:lena@example.org']],
  ['Open file:///etc/hosts', []],
  ['Meet at 7.30, e.g. by the gate', []],
])('finds the links in "%s"', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const text = 'Café 🚣 at example.org\n\n<b>Bring</b>  lights.';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
