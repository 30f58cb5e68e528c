import { createTiltSplit } from './tiltSplit';

const onChange = jest.fn();
let tiltSplit;

function holdPitch(pitchDegrees, durationMs) {
  tiltSplit.addPitch(pitchDegrees);
  jest.advanceTimersByTime(durationMs);
}

beforeEach(() => {
  jest.useFakeTimers();
  tiltSplit = createTiltSplit(onChange);
});

it('gives the partner 70 % beyond 20° toward them', () => {
  holdPitch(-20.1, 250);
  expect(onChange).toHaveBeenLastCalledWith(0.7);
});

it('gives the partner 30 % beyond 20° toward the owner', () => {
  holdPitch(20.1, 250);
  expect(onChange).toHaveBeenLastCalledWith(0.3);
});

it.each([20, -20])('stays even at exactly %i°', (pitchDegrees) => {
  holdPitch(pitchDegrees, 1000);
  expect(onChange).not.toHaveBeenCalled();
});

it('returns to even when the phone lies flat', () => {
  holdPitch(30, 250);
  holdPitch(0, 250);
  expect(onChange).toHaveBeenLastCalledWith(0.5);
});

it('ignores a tilt shorter than 250 ms', () => {
  holdPitch(30, 249);
  holdPitch(0, 1000);
  expect(onChange).not.toHaveBeenCalled();
});

it('does not restart the debounce on each sample', () => {
  [30, 31, 32].forEach((pitchDegrees) => holdPitch(pitchDegrees, 100));
  expect(onChange).toHaveBeenCalledTimes(1);
});

it('holds the split while a finger is down', () => {
  tiltSplit.setIsTouched(true);
  holdPitch(30, 1000);
  expect(onChange).not.toHaveBeenCalled();
});

it('applies a held split when the finger lifts', () => {
  tiltSplit.setIsTouched(true);
  holdPitch(30, 1000);
  tiltSplit.setIsTouched(false);
  expect(onChange).toHaveBeenLastCalledWith(0.3);
});
