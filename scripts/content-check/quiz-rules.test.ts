import { createChapter } from './fixtures';
import { checkCorrectIndices, checkOptionLengths } from './quiz-rules';

test('requires an even spread of correct indices', () => {
  expect(
    checkCorrectIndices([createChapter({ correctIndices: [0, 1, 2, 3] })]),
  ).toEqual([]);
  expect(
    checkCorrectIndices([createChapter({ correctIndices: [0, 0, 2, 3] })]),
  ).toHaveLength(2);
});

test('reports a language whose correct option is too often the longest', () => {
  const questions = Array(4).fill({
    prompt: 'Who?',
    options: ['longest', 'b', 'c', 'd'],
    explanation: 'Text',
  });
  const problems = checkOptionLengths([
    createChapter({ correctIndices: [0, 1, 2, 3] }, { questions }, 'en'),
    createChapter({ correctIndices: [0, 0, 2, 3] }, { questions }, 'tr'),
  ]);
  expect(problems.map(({ file }) => file)).toEqual([
    'assets/content/chapters/*/tr.json',
  ]);
});
