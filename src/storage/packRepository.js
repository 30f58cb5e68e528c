/**
 * A pack with the price to show: the store's local price, or else the server's fallback.
 * @typedef {import('../api/apiClient').Schemas['Pack'] & {priceSource: 'store'|'server'}} PricedPack
 */

/** @param {import('./database').Database} database */
export function createPackRepository(database) {
  return {
    /** @returns {Promise<PricedPack[]>} Smallest first. */
    listPacks: () =>
      database.getAll(
        `SELECT id, seconds, price_minor AS priceMinor, currency, price_source AS priceSource
         FROM packs ORDER BY seconds`,
      ),

    /** @param {PricedPack[]} packs */
    replacePacks: (packs) =>
      database.runTransaction(async (connection) => {
        await connection.runAsync('DELETE FROM packs', []);
        for (const { id, seconds, priceMinor, currency, priceSource } of packs) {
          await connection.runAsync(
            `INSERT INTO packs (id, seconds, price_minor, currency, price_source)
             VALUES (?, ?, ?, ?, ?)`,
            [id, seconds, priceMinor, currency, priceSource],
          );
        }
      }),
  };
}
