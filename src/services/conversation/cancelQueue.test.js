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
  const fixture = await startTestConversation();
  holdNextCall(fixture.routes['POST /turn']);
  await fixture.speakSentence();
  fixture.adapters.network.emit(false);
  await advanceTime();

  fixture.adapters.network.emit(true);
  await advanceTime();

  expect(fixture.listCancelledIds()).toEqual([fixture.getUpload(0).turnId]);
});

it('cancels an attempt at the launch after an app kill', async () => {
  const fixture = await startTestConversation();
  holdNextCall(fixture.routes['POST /turn']);
  await fixture.speakSentence();

  await createTestServices(fixture);
  await advanceTime();

  expect(fixture.listCancelledIds()).toEqual([fixture.getUpload(0).turnId]);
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
  const fixture = await startTestConversation();
  await fixture.speakSentence();

  await createTestServices(fixture);
  await advanceTime();

  expect(fixture.listCancelledIds()).toEqual([]);
});

it('reports a storage failure when the attempt cannot be stored', async () => {
  const { services, speakSentence, getLastTurn } = await startTestConversation();
  jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk is full'));

  await speakSentence();

  expect(getLastTurn().failureReason).toBe('storage');
});

it('uploads nothing when the attempt cannot be stored', async () => {
  const { services, routes, speakSentence } = await startTestConversation();
  jest.spyOn(services.database, 'runStatement').mockRejectedValueOnce(new Error('disk is full'));

  await speakSentence();

  expect(routes['POST /turn']).not.toHaveBeenCalled();
});

it('repeats a cancel that failed while an earlier one was pending', async () => {
  const { services, routes, speakSentence } = await startTestConversation();
  routes['POST /turn'].mockRejectedValue(new Error('connection reset'));
  const firstCancel = holdNextCall(routes['POST /turns/{id}/cancel']);
  routes['POST /turns/{id}/cancel'].mockRejectedValueOnce(new Error('connection reset'));
  await speakSentence();
  await speakSentence();

  firstCancel.release();
  await advanceTime();
  await advanceTime(2000);

  expect(await services.database.getAll('SELECT * FROM unconfirmed_attempts')).toEqual([]);
});
