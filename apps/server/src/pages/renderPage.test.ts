import fastify from 'fastify';
import { renderPage } from './renderPage';

const MARKUP = '"><script>alert(1)</script>';

test('escapes every value of the content', async () => {
  const content = {
    language: 'en',
    heading: MARKUP,
    paragraphs: [MARKUP],
    action: { label: MARKUP, url: MARKUP },
    note: MARKUP,
  };
  const api = fastify().get('/', (_request, reply) => renderPage(reply, content));

  const { body } = await api.inject('/');

  expect(body).toContain('&lt;script&gt;');
  expect(body).not.toContain('<script>');
});
