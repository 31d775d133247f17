import { getMasteryLevel } from './mastery';

test.each([
  [0, false, 0],
  [1, false, 1],
  [14, false, 1],
  [15, false, 2],
  [26, false, 2],
  [27, true, 3],
])('%i of 30 correct with isMastered %s is level %i', (correctCount, isMastered, expectedLevel) => {
  expect(getMasteryLevel({ correctCount, isMastered, questionCount: 30 })).toBe(expectedLevel);
});
