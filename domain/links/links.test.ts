import fc from 'fast-check';

import { formatLink, parseLink } from './links';

test.each([
  ['basin://routine/am', { target: 'routine', period: 'AM' }],
  ['basin://resume/pm', { target: 'resume', period: 'PM' }],
  ['basin://log/pm', { target: 'log', period: 'PM' }],
  ['basin://settings', { target: 'settings' }],
])('%s parses and formats', (url, link) => {
  expect(parseLink(url)).toEqual(link);
  expect(formatLink(link)).toBe(url);
});

test.each(['Basin://Routine/AM', ' basin://routine/am/ ', 'basin://routine/am?from=widget#top'])(
  '"%s" is the morning routine',
  (url) => {
    expect(parseLink(url)).toEqual({ target: 'routine', period: 'AM' });
  },
);

test.each([
  '',
  'basin://',
  'basin://routine',
  'basin://routine/noon',
  'basin://routine/am/extra',
  'basin://%E0%A4%A',
  'https://routine/am',
])('"%s" is malformed', (url) => {
  expect(parseLink(url)).toBeNull();
});

test('a query adds nothing to a log link', () => {
  fc.assert(
    fc.property(fc.string(), (query) => {
      expect(parseLink(`basin://log/am?${query}`)).toEqual({ target: 'log', period: 'AM' });
    }),
  );
});
