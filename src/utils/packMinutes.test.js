import { estimateSpeechMinutes } from './packMinutes';

test.each([
  ['equals the pack at the base rate', 'es', 'text', 30],
  ['includes the voice surcharge', 'es', 'voice_text', 25],
  ['averages the rates of both directions', 'ja', 'voice_text', 23],
  ['omits the surcharge towards a language without a voice', 'bn', 'voice_text', 24],
])('the estimate %s', (_name, langB, outputMode, expectedMinutes) => {
  const settings = { langA: 'en', langB, outputMode };

  expect(estimateSpeechMinutes({ seconds: 1800 }, settings)).toBe(expectedMinutes);
});
