import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { OptionGroup } from './OptionGroup';
import { panelColors } from './panelColors';

const FAULT_MODE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'timeout', label: 'Timeout' },
  { value: 'refusal', label: 'Refusal' },
  { value: 'insufficient_balance', label: '402' },
  { value: 'synthesis_failure', label: 'No audio' },
];

const BALANCE_OPTIONS = [
  { value: 0, label: '0 s' },
  { value: 6, label: '6 s' },
  { value: 45, label: '45 s' },
  { value: 600, label: '10 min' },
];

/** @param {{requestDevRoute: ReturnType<typeof import('../createDevRouteClient').createDevRouteClient>}} props */
export function ServerControls({ requestDevRoute }) {
  const [faultMode, setFaultMode] = useState();
  const [error, setError] = useState(null);

  useEffect(() => {
    requestDevRoute('GET', '/dev/fault-mode').then(
      (body) => setFaultMode(body.faultMode),
      setError,
    );
  }, [requestDevRoute]);

  function selectFaultMode(value) {
    setError(null);
    requestDevRoute('PUT', '/dev/fault-mode', { faultMode: value }).then(
      () => setFaultMode(value),
      setError,
    );
  }

  function selectBalance(balanceSec) {
    setError(null);
    requestDevRoute('PUT', '/dev/balance', { balanceSec }).catch(setError);
  }

  return (
    <>
      <OptionGroup
        title="Fault mode"
        options={FAULT_MODE_OPTIONS}
        selectedValue={faultMode}
        onSelect={selectFaultMode}
      />
      <OptionGroup title="Set balance" options={BALANCE_OPTIONS} onSelect={selectBalance} />
      {error && <Text style={styles.error}>{error.message}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  error: { fontSize: 13, color: panelColors.errorText },
});
