import { openConversation } from './support/conversationActions';
import { expect, test } from './support/fixtures';
import { getButton } from './support/homeActions';

test('acceptance 8: going offline fails the turn uncharged', async ({ phone, account }) => {
  const { owner } = await openConversation(phone);
  await owner.talkButton.click();
  await expect(owner.talkButton).toHaveAccessibleName('Listening');

  await phone.setOffline(true);

  await expect(owner.failedBubble).toContainText('Not translated');
  await expect(owner.root.getByRole('alert')).toContainText('You’re offline');
  expect(await account.getBalanceSec()).toBe(600);
});

const MESSAGES_BY_FAULT_MODE = {
  timeout: 'That took too long',
  refusal: 'This couldn’t be translated',
};

for (const [faultMode, message] of Object.entries(MESSAGES_BY_FAULT_MODE)) {
  test(`a provider ${faultMode} fails the turn uncharged`, async ({ phone, account }) => {
    const { owner } = await openConversation(phone);
    await account.setFaultMode(faultMode);

    await owner.talkButton.click();

    await expect(owner.failedBubble).toContainText(message);
    await expect.poll(account.getBalanceSec).toBe(600);
  });
}

test('a 402 asks the owner to buy time and the partner to wait', async ({ phone, account }) => {
  const { owner, partner } = await openConversation(phone);
  await account.setFaultMode('insufficient_balance');

  await partner.talkButton.click();

  await expect(owner.root.getByTestId('buy-time-prompt')).toBeVisible();
  await expect(partner.root.getByTestId('wait-request')).toBeVisible();
});

test('Retry replaces a failed turn with its translation', async ({ phone, account }) => {
  const { owner } = await openConversation(phone);
  await account.setFaultMode('refusal');
  await owner.talkButton.click();
  await expect(owner.failedBubble).toBeVisible();
  await account.setFaultMode('none');

  await getButton(owner.root, 'Retry').click();

  await expect(owner.bubbles).toHaveCount(1);
  await expect(owner.failedBubble).toHaveCount(0);
});

/** Lets the server charge the next turn, and resolves with the route of its withheld response. */
function withholdTurnResponse(page) {
  return new Promise((resolve) => {
    page.route('**/turn', (route) => route.fetch().then(() => resolve(route)), { times: 1 });
  });
}

const RESPONSE_LOSSES = {
  'the connection resets': ({ route }) => route.abort(),
  'a proxy answers 502': ({ route }) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  'the app is killed': ({ phone }) => phone.relaunchApp(),
};

for (const [cause, loseResponse] of Object.entries(RESPONSE_LOSSES)) {
  test(`a charged turn is refunded when ${cause}`, async ({ page, phone, account }) => {
    const { owner } = await openConversation(phone);
    const withheldRoute = withholdTurnResponse(page);
    await owner.talkButton.click();
    const route = await withheldRoute;
    expect(await account.getBalanceSec()).toBeLessThan(600);

    await loseResponse({ route, phone });

    await expect.poll(account.getBalanceSec).toBe(600);
  });
}
