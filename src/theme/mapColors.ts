/** Muted base-map colours, so that line colours and markers stand out. */
export const lightMapColors = {
  land: '#EEF0F2',
  building: '#E3E6EA',
  wood: '#E0ECDF',
  park: '#D3EAD3',
  sand: '#F3EEDF',
  water: '#B8DAF6',
  street: '#FFFFFF',
  railway: '#C9CED6',
  label: '#6B7380',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#1B1F26',
  building: '#222730',
  wood: '#1A2622',
  park: '#1B3023',
  sand: '#2A2922',
  water: '#16324F',
  street: '#363D4A',
  railway: '#434B59',
  label: '#9BA3B0',
};
