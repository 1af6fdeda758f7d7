import { html } from './html';

test('escapes an interpolated string', () => {
  expect(html`<p>${'<b title="A&W">'}</p>`.source).toBe(
    '<p>&#60;b title=&#34;A&#38;W&#34;&#62;</p>',
  );
});

test('does not escape nested fragments a second time', () => {
  const fragments = ['A&W', 'IGA'].map((name) => html`<b>${name}</b>`);

  expect(html`<p>${fragments}</p>`.source).toBe('<p><b>A&#38;W</b><b>IGA</b></p>');
});
