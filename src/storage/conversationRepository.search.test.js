import { createTestRepository } from '../../test/createTestRepository';

let repository;
let saveConversation;
let listIds;

beforeEach(async () => {
  ({ repository, saveConversation, listIds } = await createTestRepository());
  await saveConversation({ id: 'unrelated' }, [{ sourceText: 'Hello', translatedText: 'Hola' }]);
});

test.each([
  ['another case', 'Which platform is for Kyoto?', 'KYOTO'],
  ['another case in Cyrillic', 'Где Вокзал?', 'вокзал'],
  ['a Greek final sigma', 'Πού είναι ο σταθμός;', 'ΣΤΑΘΜΟΣ'],
  ['a Greek prefix that ends in sigma', 'Πόσο κάνει;', 'ΠΟΣ'],
  ['omitted accents', '¿Dónde está la estación?', 'donde esta'],
  ['added accents', 'Two coffees at the cafe', 'café'],
  ['decomposed accents', 'Un café', 'cafe\u0301'],
  ['Vietnamese without marks', 'Đường đến chợ', 'duong den cho'],
  ['Polish without marks', 'Bilet do Łodzi', 'lodzi'],
  ['a Turkish dotted capital I', 'İstanbul nerede?', 'istanbul'],
  ['a Turkish dotless i', 'Kapı açık', 'KAPI ACIK'],
  ['ss for a German sharp s', 'Die Straße ist gesperrt', 'STRASSE'],
  ['a German sharp s for ss', 'Die Strasse ist gesperrt', 'Straße'],
  ['a straight apostrophe', 'It’s platform 14', "it's"],
  ['a curly apostrophe', "It's platform 14", 'it’s'],
  ['curly double quotes', 'Ask for "Maria"', '“maria”'],
  ['half-width digits and letters', 'ＪＲの１４番線です', 'jrの14'],
  ['full-width digits and letters', 'Gate B12', 'Ｂ１２'],
  ['half-width katakana', 'バスはどこですか', 'ﾊﾞｽ'],
  ['two characters of a Japanese sentence', 'この電車は東京へ行きますか', '東京'],
  ['a word inside a Chinese sentence', '请问火车站在哪里', '车站'],
  ['a word inside a Thai sentence', 'ห้องน้ำอยู่ที่ไหน', 'น้ำ'],
  ['a Korean word without its particle', '서울역이 어디예요?', '서울역'],
  ['Arabic without vowel marks', 'أَيْنَ الْمَحَطَّةُ؟', 'اين المحطة'],
  ['Arabic with vowel marks', 'شكرا جزيلا', 'شُكْرًا'],
  ['Hebrew without points', 'שָׁלוֹם', 'שלום'],
  ['a word of a Hindi sentence', 'स्टेशन कहाँ है?', 'स्टेशन'],
  ['a percent sign', 'A 10% discount', '%'],
  ['an underscore', 'The network is hotel_guest', '_'],
  ['an apostrophe', "At five o'clock", "'"],
  ['a double quote', 'A 12" pizza', '"'],
  ['a backslash', 'Type a \\ first', '\\'],
  ['words in another order', 'Which platform is for Kyoto?', 'kyoto platform'],
  ['extra spaces', 'Which platform is for Kyoto?', '  for \u3000kyoto '],
])('finds a conversation by %s', async (description, sourceText, searchText) => {
  await saveConversation({ id: 'expected' }, [{ sourceText }]);

  expect(await listIds({ searchText })).toEqual(['expected']);
});

test.each([
  ['% as a wildcard', 'platform', 'p%m'],
  ['_ as a wildcard', 'platform', 'pl_tform'],
  ['SQL as a condition', 'platform', "' OR 1=1 --"],
  ['only one of two words', 'platform', 'platform kyoto'],
  ['kana that differ in voicing', 'かぎ', 'かき'],
  ['Thai words that differ in tone', 'ข้าว', 'ขาว'],
  ['part of a Korean syllable', '밥', '바'],
])('does not match %s', async (description, sourceText, searchText) => {
  await saveConversation({}, [{ sourceText }]);

  expect(await listIds({ searchText })).toEqual([]);
});

test('searches translations too', async () => {
  await saveConversation({ id: 'expected' }, [{ translatedText: 'La cuenta, por favor' }]);

  expect(await listIds({ searchText: 'cuenta' })).toEqual(['expected']);
});

test('previews the first turn that matches', async () => {
  await saveConversation({}, [
    { sourceText: 'Good morning' },
    { sourceText: 'One ticket, please' },
    { sourceText: 'A return ticket' },
  ]);

  const { conversations } = await repository.listConversations({ searchText: 'ticket' });

  expect(conversations).toMatchObject([
    { turnCount: 3, previewTurn: { sourceText: 'One ticket, please' } },
  ]);
});

test('accepts a pasted text of thousands of words', async () => {
  const searchText = Array.from({ length: 5000 }, (_, index) => `word${index}`).join(' ');

  expect(await listIds({ searchText })).toEqual([]);
});
