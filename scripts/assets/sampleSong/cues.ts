/** Video times of the menu and result events that both the picture and the audio follow. */
export const CUE_TIMES_MS = {
  selectDifficulty: 850,
  songLoaded: 1650,
  menuHidden: 2250,
  showResult: 42_450,
} as const;
