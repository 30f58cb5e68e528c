import Feather from '@expo/vector-icons/Feather';

import { useColors } from '../../theme/PaletteContext';

/**
 * A decorative Feather icon; the control around it carries the label.
 * @param {object} props
 * @param {string} props.name
 * @param {number} [props.size]
 * @param {import('../../theme/palettes').ColorName} [props.color]
 */
export function Icon({ name, size = 20, color = 'text' }) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
