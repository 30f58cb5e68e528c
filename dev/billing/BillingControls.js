import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { OptionGroup } from '../panel/OptionGroup';
import { panelColors } from '../panel/panelColors';
import { STOREFRONT_PRICES } from './storefronts';

const STOREFRONT_OPTIONS = [
  ...Object.keys(STOREFRONT_PRICES).map((currency) => ({ value: currency, label: currency })),
  { value: 'no_prices', label: 'No prices' },
  { value: 'unavailable', label: 'Unavailable' },
];

/** @param {{billing: ReturnType<typeof import('./fakeBilling').createFakeBilling>}} props */
export function BillingControls({ billing }) {
  const [storefront, setStorefront] = useState();
  const [error, setError] = useState(null);

  useEffect(() => {
    billing.getStorefront().then(setStorefront, setError);
  }, [billing]);

  return (
    <>
      <OptionGroup
        title="Store"
        options={STOREFRONT_OPTIONS}
        selectedValue={storefront}
        onSelect={(value) =>
          billing.setStorefront(value).then(() => setStorefront(value), setError)
        }
      />
      <OptionGroup
        title="Pending payments"
        options={[
          { value: billing.approvePendingPayments, label: 'Approve' },
          { value: billing.declinePendingPayments, label: 'Decline' },
        ]}
        onSelect={(settlePayments) => settlePayments().then(() => setError(null), setError)}
      />
      {error && <Text style={styles.error}>{error.message}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  error: { fontSize: 13, color: panelColors.errorText },
});
