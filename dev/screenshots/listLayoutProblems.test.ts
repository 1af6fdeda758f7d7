import { listLayoutProblems } from './listLayoutProblems';

const wrappedLabel = { text: 'Get pay', lineCount: 2, splitWords: [], isControlLabel: true };

test('reports a control label of two lines', () => {
  const problems = listLayoutProblems({ texts: [wrappedLabel], controls: [] }, false);

  expect(problems).toEqual(['the label "Get pay" has 2 lines']);
});

test('accepts a control label of two lines in large text', () => {
  expect(listLayoutProblems({ texts: [wrappedLabel], controls: [] }, true)).toEqual([]);
});

test('reports a control below the minimum touch target', () => {
  const controls = [
    { label: 'Back', width: 44, height: 44 },
    { label: 'Paste', width: 60, height: 43 },
  ];

  expect(listLayoutProblems({ texts: [], controls }, false)).toEqual([
    'the control "Paste" measures 60×43',
  ]);
});
