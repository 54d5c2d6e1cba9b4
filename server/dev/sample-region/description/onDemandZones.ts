export interface OnDemandZone {
  id: string;
  name: string;
  priorNoticeMin: number;
  /** Counterclockwise. Each zone contains a railway station. */
  outline: string;
}

export const ON_DEMAND_ZONES: OnDemandZone[] = [
  {
    id: 'D1',
    name: 'Chautagne',
    priorNoticeMin: 30,
    outline: '-5600 12300, -3900 12300, -3900 27500, -6900 27500, -6900 14000',
  },
  {
    id: 'D2',
    name: 'Mont du Chat',
    priorNoticeMin: 30,
    outline: `-5200 -4400, -4150 -4400, -4100 2900, -6900 11600, -7600 15800,
     -10200 15800, -10200 12000, -7600 6500`,
  },
  {
    id: 'D3',
    name: 'Pied des Bauges',
    priorNoticeMin: 60,
    outline: '500 3400, 6000 3000, 8600 5600, 8200 7400, 4400 7700, 500 4300',
  },
];
