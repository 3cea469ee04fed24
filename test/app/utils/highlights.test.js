import { splitHighlights } from '../../../utils/highlights';

test('splitHighlights repeats no text when quotes overlap', () => {
  expect(splitHighlights('I keep city bees.', ['city bees', 'keep city', 'absent'])).toEqual([
    { text: 'I ', isHighlighted: false },
    { text: 'keep city', isHighlighted: true },
    { text: ' bees', isHighlighted: true },
    { text: '.', isHighlighted: false },
  ]);
});
