/**
 * Answers the next payment sheet that the fake Billing opens.
 * @param {import('../../dev/billing/fakeBilling').PaymentOutcome} outcome
 */
export function answerPaymentSheet(billing, outcome) {
  return new Promise((resolve) => {
    const unsubscribe = billing.sheetStore.subscribe(({ payment }) => {
      unsubscribe();
      resolve(payment.completePayment(outcome));
    });
  });
}
