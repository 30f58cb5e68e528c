import { useState } from 'react';
import { OptionGroup } from './OptionGroup';

const PITCH_OPTIONS = [
  { value: 30, label: 'To owner' },
  { value: 0, label: 'Flat' },
  { value: -30, label: 'To partner' },
];

/** @param {{tilt: ReturnType<typeof import('../browser/createBrowserTilt').createBrowserTilt>}} props */
export function TiltControls({ tilt }) {
  const [pitchDegrees, setPitchDegrees] = useState(tilt.getPitch);

  function selectPitch(degrees) {
    tilt.setPitch(degrees);
    setPitchDegrees(degrees);
  }

  return (
    <OptionGroup
      title="Tilt"
      options={PITCH_OPTIONS}
      selectedValue={pitchDegrees}
      onSelect={selectPitch}
    />
  );
}
