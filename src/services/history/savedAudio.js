const DELETE_BATCH_SIZE = 100;

/** Keeps the files of the `document` area consistent with the saved turns. */
export function createSavedAudio({ files, repository }) {
  async function deleteFile(fileName) {
    await files.remove('document', fileName);
    // After a failed move the file is still in the cache.
    await files.remove('cache', fileName);
  }

  /**
   * Attempts every file, and then rejects with the first error.
   * @param {string[]} fileNames
   */
  async function deleteFiles(fileNames) {
    const errors = [];
    for (const [index, fileName] of fileNames.entries()) {
      // A phone deletes files synchronously, so a long run must yield to touch handling.
      if (index > 0 && index % DELETE_BATCH_SIZE === 0) {
        await new Promise((resolve) => setTimeout(resolve));
      }
      await deleteFile(fileName).catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  return {
    deleteFiles,

    /** The path is stored before the move, so that the file is never taken for an orphan. */
    async attachFile(turnId, fileName) {
      await repository.updateAudioPath(turnId, fileName);
      await files.moveToDocuments(fileName);
      // A download outlives End, so the conversation may have been deleted in the meantime.
      const isStillSaved = await repository.hasTurn(turnId);
      if (!isStillSaved) await deleteFile(fileName);
    },

    /** Files are listed before paths, so that one attached in between is not a candidate. */
    async listOrphanFiles() {
      const fileNames = await files.list('document');
      const audioPaths = new Set(await repository.listAudioPaths());
      return fileNames.filter((fileName) => !audioPaths.has(fileName));
    },
  };
}
