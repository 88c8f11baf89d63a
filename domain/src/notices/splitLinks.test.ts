import { expect, it } from 'vitest';
import { splitLinks } from './splitLinks';

it('keeps the text around a link', () => {
  expect(splitLinks('Bando: https://accademia.example/erasmus. Grazie')).toEqual([
    { text: 'Bando: ', isLink: false },
    { text: 'https://accademia.example/erasmus', isLink: true },
    { text: '. Grazie', isLink: false },
  ]);
});

it.each([
  ['(https://a.example/bando.pdf)', ['https://a.example/bando.pdf']],
  [
    'https://a.example/?q=1&p=2\nhttp://b.example',
    ['https://a.example/?q=1&p=2', 'http://b.example'],
  ],
  ['tel:0551234 cavalletto://notices/1 https://', []],
])('finds in %j the links %j', (body, expected) => {
  const links = splitLinks(body).filter(({ isLink }) => isLink);

  expect(links.map(({ text }) => text)).toEqual(expected);
});
