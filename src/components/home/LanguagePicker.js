import { useImperativeHandle, useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { LanguageDropdown } from './LanguageDropdown';
import { LanguageField } from './LanguageField';
import { ScreenReaderLanguageList } from './ScreenReaderLanguageList';

/**
 * A language field and the list that it opens.
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value A language code.
 * @param {(code: string) => void} props.onChange
 * @param {boolean} [props.isPartner]
 * @param {import('react').Ref<{open: () => void}>} [props.ref]
 */
export function LanguagePicker({ label, value, onChange, isPartner = false, ref }) {
  const { system } = useServices().adapters;
  const dropdownRef = useRef(null);
  const [isScreenReaderListOpen, setIsScreenReaderListOpen] = useState(false);
  const listProps = { label, value, onChange };

  async function openList() {
    if (await system.getIsScreenReaderOn()) setIsScreenReaderListOpen(true);
    else dropdownRef.current.open();
  }
  useImperativeHandle(ref, () => ({ open: openList }));

  return (
    <>
      <LanguageField label={label} code={value} isPartner={isPartner} onPress={openList} />
      <LanguageDropdown dropdownRef={dropdownRef} {...listProps} />
      {isScreenReaderListOpen && (
        <ScreenReaderLanguageList onClose={() => setIsScreenReaderListOpen(false)} {...listProps} />
      )}
    </>
  );
}
