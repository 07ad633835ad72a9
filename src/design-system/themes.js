/**
 * Design system: palettes
 */

const metal = {
  brass: '#E8B54A',
  brassShine: '#F6D68A',
  brassShade: '#CC9522',
  onBrass: '#1D1608',
};

export const themes = {
  light: {
    ...metal,
    background: '#F7F5F0',
    surface: '#FFFFFF',
    raised: '#EFEBE2',
    border: '#E3DED2',
    outline: '#8B8474',
    text: '#1D1B17',
    muted: '#625D52',
    accent: '#8A5A00',
    accentSoft: '#FBF0D6',
    success: '#1D6F3A',
    successSoft: '#E1F3E6',
    danger: '#B3261E',
    dangerSoft: '#FBE6E3',
    scrim: 'rgba(29, 27, 23, 0.5)',
  },
  dark: {
    ...metal,
    background: '#131210',
    surface: '#1E1C19',
    raised: '#2A2722',
    border: '#35312A',
    outline: '#857E70',
    text: '#F4F0E6',
    muted: '#ABA495',
    accent: '#E8B54A',
    accentSoft: '#332913',
    success: '#6CCB86',
    successSoft: '#1B3022',
    danger: '#F58B80',
    dangerSoft: '#3A201D',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};
