import { createTestAdapters } from '../../test/createTestAdapters';
import { answerPaymentSheet } from '../../test/purchases/answerPaymentSheet';
import { describeBillingContract } from '../../test/purchases/describeBillingContract';
import { createFakeBilling } from './fakeBilling';

describeBillingContract('fake', () => {
  const adapters = createTestAdapters();
  return {
    launchBilling: () => createFakeBilling({ ...adapters, requestDevRoute: jest.fn() }),
    answerPaymentSheet,
    approvePendingPayments: (billing) => billing.approvePendingPayments(),
  };
});
