/**
 * expo-file-system's `delete()` throws for a missing path.
 *
 * @param {import('expo-file-system').File | import('expo-file-system').Directory} entry
 */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}
