export const TIME_ZONE = 'Europe/Paris';

export interface OperatorDescription {
  name: string;
  url: string;
  phone: string;
}

/** The telephone numbers are in the 04 65 71 range, which France reserves for fiction. */
export const OPERATORS = {
  bus: {
    name: 'Bus du Lac',
    url: 'https://bus.example.org',
    phone: '+33465710001',
  },
  train: {
    name: 'Trains des Alpes',
    url: 'https://train.example.org',
    phone: '+33465710002',
  },
  carpool: {
    name: 'Covoit’Lac',
    url: 'https://carpool.example.org',
    phone: '+33465710003',
  },
  ondemand: {
    name: 'Lac à la Demande',
    url: 'https://ondemand.example.org',
    phone: '+33465710004',
  },
  bikes: {
    name: 'Vélos du Lac',
    url: 'https://bikes.example.org',
    phone: '+33465710005',
  },
  cars: {
    name: 'Autos du Lac',
    url: 'https://cars.example.org',
    phone: '+33465710006',
  },
  taxi: {
    name: 'Taxis du Lac',
    url: 'https://taxi.example.org',
    phone: '+33465710007',
  },
} satisfies Record<string, OperatorDescription>;

export const SUPPORT_CONTACTS = {
  phone: '+33 4 65 71 00 00',
  email: 'help@example.org',
  url: 'https://help.example.org',
};
