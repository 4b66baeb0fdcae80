/** The theme tokens that the native projects repeat. */
export const EXPECTED_COLORS = {
  light: { background: '#F6F9F7', primary: '#077152' },
  dark: { background: '#0B1210', primary: '#5FD6A8' },
};
