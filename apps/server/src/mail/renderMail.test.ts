import { renderMail } from './renderMail';

const MARKUP = '"><script>alert(1)</script>';

test("escapes users' text in every part of the HTML", () => {
  const link = { label: MARKUP, url: MARKUP };

  const { html } = renderMail({
    language: 'en',
    subject: MARKUP,
    heading: MARKUP,
    paragraphs: [MARKUP],
    image: { contentId: MARKUP, description: MARKUP },
    facts: [{ label: MARKUP, value: MARKUP }],
    action: link,
    footer: MARKUP,
    footerLinks: [link],
  });

  expect(html).not.toContain('<script>');
});

test('the text part holds the content unescaped, with each link on its own line', () => {
  const { text } = renderMail({
    language: 'en',
    subject: 'Subject',
    heading: 'Fox & hare',
    paragraphs: [],
    facts: [{ label: 'Camera', value: 'Old oak' }],
    action: { label: 'Open', url: 'https://app.example/a?b=c' },
  });

  expect(text).toBe(
    'Fox & hare\n\nCamera: Old oak\n\nOpen:\nhttps://app.example/a?b=c\n\n-- \nTrail Camera Photo\n',
  );
});
