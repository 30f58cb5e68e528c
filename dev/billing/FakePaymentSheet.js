import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { FakePaymentForm } from './FakePaymentForm';

/**
 * Covers the app while the fake Billing waits for a payment, as a store's own sheet does.
 * @param {{billing: ReturnType<typeof import('./fakeBilling').createFakeBilling>}} props
 */
export function FakePaymentSheet({ billing }) {
  const payment = useStore(billing.sheetStore, (state) => state.payment);
  if (!payment) return null;

  const sheet = (
    <View style={styles.backdrop}>
      <FakePaymentForm {...payment} />
    </View>
  );
  // iOS cannot present a Modal from the root view while a modal screen is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{sheet}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Test payment"
      onRequestClose={() => payment.completePayment('cancelled')}
    >
      {sheet}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: 64,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
  },
});
