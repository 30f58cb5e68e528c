/**
 * Keeps the next call of an asynchronous mock pending, to test what happens in the meantime.
 * `release()` then runs the mock's implementation, and `fail(error)` rejects instead.
 *
 * @param {jest.Mock} mockFunction
 * @returns {{release: () => void, fail: (error: Error) => void}}
 */
export function holdNextCall(mockFunction) {
  const implementation = mockFunction.getMockImplementation();
  let controls;
  const released = new Promise((release, fail) => {
    controls = { release, fail };
  });
  mockFunction.mockImplementationOnce(async (...args) => {
    await released;
    return implementation(...args);
  });
  return controls;
}
