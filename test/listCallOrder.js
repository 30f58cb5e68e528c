/**
 * @param {Record<string, jest.Mock>} mocksByName
 * @returns {string[]} The mock's name for each call, in chronological order.
 */
export function listCallOrder(mocksByName) {
  return Object.entries(mocksByName)
    .flatMap(([name, { mock }]) => mock.invocationCallOrder.map((order) => ({ name, order })))
    .sort((first, second) => first.order - second.order)
    .map(({ name }) => name);
}
