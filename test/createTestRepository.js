import { createConversationRepository } from '../src/storage/conversationRepository';
import { prepareDatabase } from '../src/storage/database';
import { buildConversation, buildTurn } from './buildHistory';
import { createSqlJsDatabase } from './createSqlJsDatabase';

/** Creates the conversation repository on a new, migrated SQLite database. */
export async function createTestRepository() {
  const connection = await createSqlJsDatabase();
  const repository = createConversationRepository(await prepareDatabase(connection));

  return {
    connection,
    repository,

    async saveConversation(overrides, turnOverrides = [{}]) {
      const conversation = buildConversation(overrides);
      for (const turn of turnOverrides) await repository.saveTurn(conversation, buildTurn(turn));
      return conversation;
    },

    async listIds(options) {
      const { conversations } = await repository.listConversations(options);
      return conversations.map(({ id }) => id);
    },
  };
}
