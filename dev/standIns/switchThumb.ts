import { PALETTES } from '@/theme/colors';

/** react-native-web ignores `thumbColor` while a switch is on, and draws the thumb teal. */
export function installSwitchThumbColor(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `div:has(+ input[role='switch']) {
    background-color: ${PALETTES.light.switchThumb} !important;
  }`;
  document.head.append(styleElement);
}
