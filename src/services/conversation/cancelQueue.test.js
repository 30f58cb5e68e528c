import { createErrorResponse } from '../../../test/createTestServer';
import { createTestServices } from '../../../test/createTestServices';
import { holdNextCall } from '../../../test/holdNextCall';
import { advanceTime, startTestConversation } from '../../../test/startTestConversation';

it('cancels an attempt whose response was lost', async () => {
  const { routes, speakSentence, getUpload, listCancelledIds } = await startTestConversation();
  routes['POST /turn'].mockRejectedValueOnce(new Error('connection reset'));

  await speakSentence();

  expect(listCancelledIds()).toEqual([getUpload(0).turnId]);
});

it('cancels an attempt that a proxy answered with 502', async () => {
  const { routes, speakSentence, getUpload, listCancelledIds } = await startTestConversation();
  routes['POST /turn'].mockResolvedValueOnce(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await speakSentence();

  expect(listCancelledIds()).toEqual([getUpload(0).turnId]);
});

it('cancels an attempt on reconnect', async () => {
  const phone = await startTestConversation();
  holdNextCall(phone.routes['POST /turn']);
  await phone.speakSentence();
  phone.adapters.network.emit(false);
  await advanceTime();

  phone.adapters.network.emit(true);
  await advanceTime();

  expect(phone.listCancelledIds()).toEqual([phone.getUpload(0).turnId]);
});

it('cancels an attempt at the launch after an app kill', async () => {
  const phone = await startTestConversation();
  holdNextCall(phone.routes['POST /turn']);
  await phone.speakSentence();

  await createTestServices(phone);
  await advanceTime();

  expect(phone.listCancelledIds()).toEqual([phone.getUpload(0).turnId]);
});

it('repeats a failed cancel until the server accepts it', async () => {
  const { routes, speakSentence, listCancelledIds } = await startTestConversation();
  routes['POST /turn'].mockRejectedValueOnce(new Error('connection reset'));
  routes['POST /turns/{id}/cancel'].mockRejectedValueOnce(new Error('connection reset'));
  await speakSentence();

  await advanceTime(2000);
  await advanceTime(60_000);

  expect(listCancelledIds()).toHaveLength(2);
});

it('stops cancelling a turn that the account no longer owns', async () => {
  const { routes, speakSentence, listCancelledIds } = await startTestConversation();
  routes['POST /turn'].mockRejectedValueOnce(new Error('connection reset'));
  routes['POST /turns/{id}/cancel'].mockResolvedValueOnce(createErrorResponse(404, 'not_found'));
  await speakSentence();

  await advanceTime(60_000);

  expect(listCancelledIds()).toHaveLength(1);
});

it('does not cancel an upload in progress when the app returns to the foreground', async () => {
  const { adapters, routes, speakSentence, listCancelledIds } = await startTestConversation();
  holdNextCall(routes['POST /turn']);
  await speakSentence();

  adapters.appState.emit('active');
  await advanceTime();

  expect(listCancelledIds()).toEqual([]);
});

it('does not cancel a finished turn at the next launch', async () => {
  const phone = await startTestConversation();
  await phone.speakSentence();

  await createTestServices(phone);
  await advanceTime();

  expect(phone.listCancelledIds()).toEqual([]);
});

it('fails the turn before its upload when the attempt cannot be stored', async () => {
  const { services, speakSentence, getLastTurn } = await startTestConversation();
  jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk is full'));

  await speakSentence();

  expect(getLastTurn().failureReason).toBe('storage');
});
