export type Verdict = 'correct' | 'wrong' | 'timeout';

/** What every kind of answer has. A mode extends it with the learner's input. */
export interface Answer {
  verdict: Verdict;
  msTaken: number;
}

export interface Run<Item, ItemAnswer extends Answer> {
  items: readonly Item[];
  /** `answers[index]` belongs to `items[index]`. */
  answers: readonly ItemAnswer[];
  index: number;
  phase: 'question' | 'explanation' | 'result';
}

export type RunEvent<ItemAnswer extends Answer> =
  { type: 'answer'; index: number; answer: ItemAnswer } | { type: 'next'; index: number };

export function createRun<Item, ItemAnswer extends Answer>(
  items: readonly Item[],
): Run<Item, ItemAnswer> {
  if (items.length === 0) throw new RangeError('items must contain at least one item');
  return { items, answers: [], index: 0, phase: 'question' };
}

/**
 * Returns `run` itself for an event of another item or phase, so the first event wins: a second
 * tap, or a tap after the timeout, changes nothing.
 */
export function reduceRun<Item, ItemAnswer extends Answer>(
  run: Run<Item, ItemAnswer>,
  event: RunEvent<ItemAnswer>,
): Run<Item, ItemAnswer> {
  if (event.index !== run.index) return run;
  if (event.type === 'answer' && run.phase === 'question') {
    return { ...run, phase: 'explanation', answers: [...run.answers, event.answer] };
  }
  if (event.type === 'next' && run.phase === 'explanation') {
    return run.index === run.items.length - 1
      ? { ...run, phase: 'result' }
      : { ...run, phase: 'question', index: run.index + 1 };
  }
  return run;
}

export function getCurrentItem<Item>(run: Run<Item, Answer>): Item {
  return run.items[run.index] as Item;
}

interface AnsweredItem<Item, ItemAnswer extends Answer> {
  item: Item;
  answer: ItemAnswer;
}

export function getAnsweredItems<Item, ItemAnswer extends Answer>(
  run: Run<Item, ItemAnswer>,
): AnsweredItem<Item, ItemAnswer>[] {
  return run.answers.map((answer, index) => ({ item: run.items[index] as Item, answer }));
}

/** The items that were answered wrongly or timed out, in the order asked. */
export function getWrongItems<Item, ItemAnswer extends Answer>(
  run: Run<Item, ItemAnswer>,
): AnsweredItem<Item, ItemAnswer>[] {
  return getAnsweredItems(run).filter(({ answer }) => answer.verdict !== 'correct');
}

/** A `chosenIndex` of null is a timeout. */
export function getChoiceVerdict(chosenIndex: number | null, correctIndex: number): Verdict {
  if (chosenIndex === null) return 'timeout';
  return chosenIndex === correctIndex ? 'correct' : 'wrong';
}
