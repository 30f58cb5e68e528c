import { keepPreviousData } from '@tanstack/react-query';

// SQLite needs no network. Without a cache time, deleted text does not outlive its screen.
const LOCAL_OPTIONS = { networkMode: 'always', gcTime: 0, retry: false };

/** The react-query options that read saved conversations. */
export function createHistoryQueries({ repository, files, queryClient }) {
  /** Adds `audioUri` to each turn: null if it has no audio or the file is missing. */
  async function loadConversation(id) {
    const conversation = await repository.findConversation(id);
    if (!conversation) return null;
    const turns = await Promise.all(
      conversation.turns.map(async (turn) => ({
        ...turn,
        audioUri: turn.audioPath && (await files.findUri('document', turn.audioPath)),
      })),
    );
    return { ...conversation, turns };
  }

  return {
    getListOptions: (searchText) => ({
      ...LOCAL_OPTIONS,
      queryKey: ['history', 'list', searchText],
      queryFn: async ({ pageParam }) => ({
        ...(await repository.listConversations({ searchText, cursor: pageParam })),
        searchText,
      }),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
    }),

    getDetailOptions: (id) => ({
      ...LOCAL_OPTIONS,
      queryKey: ['history', 'detail', id],
      queryFn: () => loadConversation(id),
    }),

    getCountOptions: () => ({
      ...LOCAL_OPTIONS,
      queryKey: ['history', 'count'],
      queryFn: repository.countConversations,
    }),

    invalidateAll: () => queryClient.invalidateQueries({ queryKey: ['history'] }),
  };
}
