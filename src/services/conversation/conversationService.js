import { getBalanceLevel } from '../../utils/balanceLevel';
import { getLanguagePair } from '../../utils/speakers';
import { createAudioDownloader } from './audioDownloader';
import { createCancelQueue } from './cancelQueue';
import { createConversationStore } from './conversationStore';
import { createTranslationPlayback } from './translationPlayback';
import { createTurnRecorder } from './turnRecorder';
import { createTurnRunner } from './turnRunner';
import { createTurnSubmitter } from './turnSubmitter';

// Counted from the start of the recording, so that a slow microphone turns no tap into a hold.
const MIN_HOLD_MS = 600;

/** The open conversation: what each press, lock and reconnect does to it. */
export function createConversationService(services) {
  const { adapters, settingsStore, accountStore, networkStore, history } = services;
  const store = createConversationStore();
  const getRoute = (speaker) => ({
    ...getLanguagePair(store.getState().conversation, speaker),
    outputMode: settingsStore.getState().outputMode,
  });

  const context = { ...services, store, getRoute };
  const cancelQueue = createCancelQueue(context);
  const turnRecorder = createTurnRecorder(context);
  const turnSubmitter = createTurnSubmitter({ ...context, cancelQueue });
  const audioDownloader = createAudioDownloader(context);
  const playback = createTranslationPlayback(context);
  const turnRunner = createTurnRunner({
    ...context,
    cancelQueue,
    turnRecorder,
    turnSubmitter,
    audioDownloader,
    playback,
  });

  const dismissBuyPrompt = () => store.getState().setIsBuyPromptVisible(false);
  accountStore.subscribe((account, previous) => {
    if (account.balanceSec > previous.balanceSec) dismissBuyPrompt();
  });

  function getOpenConversationId() {
    const { conversation } = store.getState();
    return conversation?.endedAt === null ? conversation.id : null;
  }

  /** Calls `startTurn` if a turn may start now, and asks for time if the balance is too low. */
  function startTurnIfAllowed(startTurn) {
    const isAllowed =
      getOpenConversationId() !== null &&
      store.getState().activeTurn === null &&
      settingsStore.getState().consentAt !== null &&
      networkStore.getState().isOnline;
    if (!isAllowed) return;

    if (getBalanceLevel(accountStore.getState().balanceSec) === 'exhausted') {
      store.getState().setIsBuyPromptVisible(true);
    } else {
      startTurn();
    }
  }

  function closeMicrophone(speaker) {
    const { activeTurn } = store.getState();
    if (activeTurn?.speaker !== speaker) return;
    if (activeTurn.status === 'preparing') turnRunner.cancelTurn();
    if (activeTurn.status === 'recording') turnRecorder.finishRecording();
  }

  return {
    store,
    getOpenConversationId,
    cancelTurn: turnRunner.cancelTurn,
    enlargeTurn: store.getState().enlargeTurn,
    dismissBuyPrompt,
    playTurn: playback.playTurn,
    stopPlayback: playback.stopPlayback,
    retryDownloads: audioDownloader.retryDownloads,
    subscribeToLevel: turnRecorder.subscribeToLevel,

    /** @returns {Promise<boolean>} False if the microphone is refused; nothing is created then. */
    async startConversation() {
      if (!(await adapters.recorder.requestPermission())) return false;

      const { langA, langB, saveEnabled, recordRecentLanguages } = settingsStore.getState();
      store.getState().openConversation({
        id: adapters.createUuid(),
        startedAt: new Date().toISOString(),
        endedAt: null,
        langA,
        langB,
        saved: saveEnabled,
        invitationShown: false,
        partnerResponded: false,
      });
      recordRecentLanguages();
      return true;
    },

    endConversation() {
      if (getOpenConversationId() === null) return;
      const { conversation, turns, closeConversation } = store.getState();
      const endedAt = new Date().toISOString();

      turnRunner.cancelTurn();
      playback.cancelPlayback();
      closeConversation(endedAt);
      turns.forEach((turn) => turn.recording && turnRunner.deleteRecording(turn.recording));
      if (conversation.saved) history.finishConversation(conversation.id, endedAt);
      else audioDownloader.discardAudio(turns);
    },

    pressTalk(speaker) {
      if (store.getState().activeTurn) closeMicrophone(speaker);
      else startTurnIfAllowed(() => turnRunner.runTurn(speaker));
    },

    releaseTalk(speaker) {
      const { activeTurn } = store.getState();
      if (activeTurn?.status !== 'recording') return;
      if (Date.now() - activeTurn.startedAtMs >= MIN_HOLD_MS) closeMicrophone(speaker);
    },

    retryTurn: (failedTurn) => startTurnIfAllowed(() => turnRunner.rerunTurn(failedTurn)),

    setOutputMode(outputMode) {
      if (outputMode === 'text') playback.stopPlayback();
      settingsStore.getState().updateSettings({ outputMode });
    },

    /** On a lock or a call. A turn that is already processing completes or is refunded. */
    stopAudio() {
      playback.cancelPlayback();
      if (store.getState().activeTurn?.status !== 'processing') turnRunner.cancelTurn();
    },

    resumeTransfers() {
      cancelQueue.flushCancels();
      audioDownloader.retryDownloads();
    },

    /** At launch, for the files of a conversation that an app kill interrupted. */
    deleteTemporaryAudio() {
      adapters.recorder.deleteAllRecordings().catch(console.warn);
      audioDownloader.clearCache();
    },
  };
}
