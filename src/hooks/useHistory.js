import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Each page carries the `searchText` that it answers, which lags the field while typing. */
export function useHistoryPages(searchText) {
  return useInfiniteQuery(useServices().history.queries.getListOptions(searchText.trim()));
}

/** `data` is null once the conversation has been deleted. */
export function useSavedConversation(id) {
  return useQuery(useServices().history.queries.getDetailOptions(id));
}

/** @returns {number|undefined} Undefined until it has been read. */
export function useSavedConversationCount() {
  return useQuery(useServices().history.queries.getCountOptions()).data;
}

/** Playback stops when the calling component unmounts. */
export function useHistoryPlayback() {
  const { playbackStore, playTurn, stopPlayback } = useServices().history;
  const playingTurnId = useStore(playbackStore, (state) => state.playingTurnId);
  useEffect(() => stopPlayback, [stopPlayback]);
  return { playingTurnId, playTurn, stopPlayback };
}
