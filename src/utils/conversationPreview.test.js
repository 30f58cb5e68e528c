import { buildPreview } from './conversationPreview';

function previewTurn(turn, searchText) {
  const conversation = {
    langA: 'en',
    langB: 'ja',
    previewTurn: { speaker: 'A', sourceText: 'Hello', translatedText: 'こんにちは', ...turn },
  };
  const { language, segments } = buildPreview(conversation, searchText);
  const markedText = segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
  return { language, markedText };
}

test("shows the partner's turn in the owner's language", () => {
  const turn = { speaker: 'B', sourceText: 'はい', translatedText: 'Yes' };

  expect(previewTurn(turn, '')).toEqual({ language: 'en', markedText: 'Yes' });
});

test('shows the language that matched', () => {
  expect(previewTurn({ translatedText: '東京へ行きます' }, '東京')).toEqual({
    language: 'ja',
    markedText: '[東京]へ行きます',
  });
});

test("prefers the owner's language when both match", () => {
  const turn = { sourceText: 'Platform 14', translatedText: '14番線' };

  expect(previewTurn(turn, '14').language).toBe('en');
});

test.each([
  ['every word', 'Tea or coffee? Tea.', 'tea coffee', '[Tea] or [coffee]? [Tea].'],
  ['a phrase with its spaces', 'In ten minutes', 'ten min', 'In [ten min]utes'],
  ['a match after a letter that expands', 'Große Straße hier', 'strasse', 'Große [Straße] hier'],
  ['a decomposed accent', 'Un cafe\u0301 noir', 'cafe', 'Un [cafe\u0301] noir'],
  ['Arabic with its vowel marks', 'شُكْرًا لك', 'شكرا', '[شُكْرًا] لك'],
  ['a Thai word', 'ห้องน้ำอยู่ไหน', 'น้ำ', 'ห้อง[น้ำ]อยู่ไหน'],
])('highlights %s', (description, sourceText, searchText, expectedText) => {
  expect(previewTurn({ sourceText }, searchText).markedText).toBe(expectedText);
});

test('starts at the sentence that matched', () => {
  const sourceText = 'It is platform 14. The train leaves soon.';

  expect(previewTurn({ sourceText }, 'leaves').markedText).toBe('The train [leaves] soon.');
});

test('shortens a long sentence at a word boundary before the match', () => {
  const sourceText = 'I would like to know whether this dish contains any peanuts';

  expect(previewTurn({ sourceText }, 'peanuts').markedText).toBe('…contains any [peanuts]');
});
