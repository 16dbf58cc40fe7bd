import {safeHtml} from './html.js';

test('a value stays text', () => {
  expect(safeHtml`<p>${`<b> & "it's"`}</p>`.markup).toBe('<p>&lt;b&gt; &amp; &quot;it&#39;s&quot;</p>');
});

test('markup from the tag nests, alone or in a list', () => {
  const items = ['<', 0].map((text) => safeHtml`<li>${text}</li>`);
  expect(safeHtml`<ul>${items}</ul>`.markup).toBe('<ul><li>&lt;</li><li>0</li></ul>');
});
