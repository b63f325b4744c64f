const MEDAL_COLORS = { gold: '#FFC94D', silver: '#D5D8E2', bronze: '#E9B68C', onMedal: '#2A2110' };

// Roles whose meaning is the same in every palette.

export const LIGHT_STATUS_COLORS = {
  ...MEDAL_COLORS,
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE0DD',
  onErrorContainer: '#681410',
  warning: '#7A5200',
  warningContainer: '#FCEFC7',
  success: '#11693A',
  successContainer: '#D5F4DF',
  backdrop: 'rgba(12, 12, 24, 0.5)',
};

export const DARK_STATUS_COLORS = {
  ...MEDAL_COLORS,
  error: '#FFB4AB',
  onError: '#5C0A06',
  errorContainer: '#5E1A16',
  onErrorContainer: '#FFDAD6',
  warning: '#FFD98A',
  warningContainer: '#473610',
  success: '#8FE5B0',
  successContainer: '#14432A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};
