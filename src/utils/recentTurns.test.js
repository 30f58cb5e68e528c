import { selectRecentTurns } from './recentTurns';

const CONVERSATION = { langA: 'en', langB: 'ja' };

const createTurn = (sourceText) => ({
  status: 'done',
  speaker: 'A',
  sourceText,
  translatedText: '',
});
const listTexts = (turns) => selectRecentTurns(CONVERSATION, turns).map((turn) => turn.sourceText);

it('keeps the last four turns', () => {
  expect(listTexts(['1', '2', '3', '4', '5'].map(createTurn))).toEqual(['2', '3', '4', '5']);
});

it('drops the oldest turns beyond 2,000 characters', () => {
  expect(listTexts(['x'.repeat(1998), 'new'].map(createTurn))).toEqual(['new']);
});

it('omits failed turns', () => {
  expect(listTexts([createTurn('1'), { status: 'failed', speaker: 'B' }])).toEqual(['1']);
});
