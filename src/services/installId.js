const INSTALL_ID_KEY = 'installId';

/**
 * The install id owns the paid balance, so a failed read rejects and never replaces it.
 * @returns {Promise<string>}
 */
export async function loadInstallId({ secureStore, createUuid }) {
  const storedId = await secureStore.getItem(INSTALL_ID_KEY);
  if (storedId !== null) return storedId;

  const installId = createUuid();
  await secureStore.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
