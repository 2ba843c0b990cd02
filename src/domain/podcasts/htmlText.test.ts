import { convertHtmlToText } from './htmlText';

it.each([
  ['separates paragraphs', '<p>One\n  line</p><p></p><p>Two<br/>Three</p>', 'One line\n\nTwo\nThree'],
  ['turns list items into bullets', '<ul><li>Gels</li> <li><p>Water</p></li></ul>', '• Gels\n• Water'],
  ['keeps the text of links', 'See <a href="https://a.example">the <b>plan</b></a>.', 'See the plan.'],
  ['drops scripts, styles and comments', '<style>p{}</style>A<script>run()</script><!-- x -->B', 'AB'],
  ['decodes entities after removing tags', 'Caf&eacute;&nbsp;&lt;b&gt;', 'Café <b>'],
  ['keeps the line breaks of plain text', 'One\nTwo\n\n\n\nThree', 'One\nTwo\n\nThree'],
  [
    'keeps brackets that are not tags',
    'HR < 140 and > 120 <mail@a.example>',
    'HR < 140 and > 120 <mail@a.example>',
  ],
])('%s', (_title, html, expected) => {
  expect(convertHtmlToText(html)).toBe(expected);
});
