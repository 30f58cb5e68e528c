import Feather from '@expo/vector-icons/Feather';
import { useState } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import appIcon from '../../assets/icon.png';
import { pressedStyle } from '../../src/theme/layout';
import { formatPrice } from '../../src/utils/prices';
import { panelColors } from '../panel/panelColors';
import { PRODUCT_TITLES } from './storefronts';

const PAYMENT_METHODS = [
  { outcome: 'paid', icon: 'credit-card', name: 'Test card 4242', effect: 'Always approves' },
  { outcome: 'declined', icon: 'slash', name: 'Test card 0002', effect: 'Always declines' },
  { outcome: 'pending', icon: 'clock', name: 'Slow test card', effect: 'Pending, with a receipt' },
  { outcome: 'ask_to_buy', icon: 'users', name: 'Ask to Buy', effect: 'Pending, with no receipt' },
];

/**
 * @param {object} props
 * @param {string} props.packId
 * @param {number} props.priceMinor
 * @param {string} props.currency
 * @param {(outcome: import('./fakeBilling').PaymentOutcome) => void} props.completePayment
 */
export function FakePaymentForm({ packId, priceMinor, currency, completePayment }) {
  const [selectedOutcome, setSelectedOutcome] = useState('paid');

  return (
    <ScrollView bounces={false} style={styles.sheet} contentContainerStyle={styles.content}>
      <View style={styles.row}>
        <Image aria-hidden source={appIcon} style={styles.appIcon} />
        <View style={styles.rowText}>
          <Text style={styles.title}>{PRODUCT_TITLES[packId]}</Text>
          <Text style={styles.detail}>Test store. No money is charged.</Text>
        </View>
        <Text style={styles.title}>{formatPrice(priceMinor, currency, 'en-US')}</Text>
      </View>
      <View role="radiogroup" aria-label="Payment method" style={styles.methods}>
        {PAYMENT_METHODS.map(({ outcome, icon, name, effect }) => (
          <Pressable
            key={outcome}
            role="radio"
            aria-label={name}
            aria-checked={outcome === selectedOutcome}
            onPress={() => setSelectedOutcome(outcome)}
            style={({ pressed }) => [styles.row, styles.method, pressed && pressedStyle]}
          >
            <Feather name={icon} size={20} color={panelColors.secondaryText} />
            <View style={styles.rowText}>
              <Text style={styles.label}>{name}</Text>
              <Text style={styles.detail}>{effect}</Text>
            </View>
            {outcome === selectedOutcome && (
              <Feather name="check" size={20} color={panelColors.text} />
            )}
          </Pressable>
        ))}
      </View>
      <Pressable
        role="button"
        onPress={() => completePayment(selectedOutcome)}
        style={({ pressed }) => [styles.button, styles.payButton, pressed && pressedStyle]}
      >
        <Text style={[styles.label, styles.payLabel]}>Pay</Text>
      </Pressable>
      <Pressable
        role="button"
        onPress={() => completePayment('cancelled')}
        style={({ pressed }) => [styles.button, pressed && pressedStyle]}
      >
        <Text style={styles.label}>Cancel</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: panelColors.background,
  },
  content: { padding: 20, paddingBottom: 40 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rowText: { flex: 1, gap: 2 },
  appIcon: { width: 48, height: 48, borderRadius: 11 },
  title: { fontSize: 18, fontWeight: '700', color: panelColors.text },
  label: { fontSize: 16, fontWeight: '600', color: panelColors.text },
  detail: { fontSize: 13, color: panelColors.secondaryText },
  methods: {
    marginVertical: 20,
    paddingVertical: 4,
    borderRadius: 12,
    backgroundColor: panelColors.option,
  },
  method: { paddingHorizontal: 16, paddingVertical: 10 },
  button: { minHeight: 50, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  payButton: { backgroundColor: panelColors.text },
  payLabel: { color: panelColors.background },
});
