const DELETE_BATCH_SIZE = 100;

/** Keeps the files of the `document` area consistent with the saved turns. */
export function createSavedAudio({ files, repository }) {
  /** @param {string[]} fileNames */
  async function deleteFiles(fileNames) {
    for (const [index, fileName] of fileNames.entries()) {
      // A phone deletes files synchronously, so a long run must yield to touch handling.
      if (index > 0 && index % DELETE_BATCH_SIZE === 0) {
        await new Promise((resolve) => setTimeout(resolve));
      }
      await files.remove('document', fileName);
    }
  }

  return {
    deleteFiles,

    /** The path is stored before the move, so that the file is never taken for an orphan. */
    async attachFile(turnId, fileName) {
      const { changes } = await repository.updateAudioPath(turnId, fileName);
      if (changes === 0) return;
      await files.moveToDocuments(fileName);
      const isStillSaved = await repository.hasTurn(turnId);
      if (!isStillSaved) await files.remove('document', fileName);
    },

    /** Files are listed before paths, so that one attached in between is not a candidate. */
    async deleteOrphanFiles() {
      const fileNames = await files.list('document');
      const audioPaths = new Set(await repository.listAudioPaths());
      await deleteFiles(fileNames.filter((fileName) => !audioPaths.has(fileName)));
    },
  };
}
