import { isWeekend } from 'date-fns/isWeekend';
import { addCalendarDays, getDayStart, type CalendarDate } from '../../src/domain/dates';
import type { Customer } from '../../src/domain/documents';
import { buildCustomer } from './builders';

export interface District {
  name: string;
  postcode: string;
  lat: number;
  lng: number;
  streets: string[];
}

export const DISTRICTS: District[] = [
  {
    name: 'Roundhay',
    postcode: 'LS8 1JT',
    lat: 53.8381,
    lng: -1.5142,
    streets: ['Davies Avenue', 'Jackson Avenue', 'Talbot Road'],
  },
  {
    name: 'Moortown',
    postcode: 'LS17 6PX',
    lat: 53.8452,
    lng: -1.5338,
    streets: ['Nunroyd Road', 'Sandhill Drive', 'Falkland Rise'],
  },
  {
    name: 'Oakwood',
    postcode: 'LS8 2PE',
    lat: 53.8262,
    lng: -1.5049,
    streets: ['Gledhow Rise', 'Montagu Place', 'Ladywood Road'],
  },
  {
    name: 'Chapel Allerton',
    postcode: 'LS7 3PD',
    lat: 53.8291,
    lng: -1.5383,
    streets: ['Norfolk Gardens', 'Pasture Lane', 'Henconner Road'],
  },
  {
    name: 'Alwoodley',
    postcode: 'LS17 7NZ',
    lat: 53.8589,
    lng: -1.5501,
    streets: ['Primley Park Road', 'Nursery Lane', 'The Fairway'],
  },
];

// The lengths of the two lists are coprime, so consecutive indexes give distinct full names.
const FIRST_NAMES =
  'Fiona Omar Beth Colin Aisha Peter Grace Hamid Lucy Martin Zoe Keith Maya Owen Rita Joseph Hannah'.split(
    ' ',
  );
const LAST_NAMES =
  'Grant Aziz Clarke Webb Khan Doyle Mensah Booth Sykes Patel Firth Nowak Lister Bell Osei Haigh Murray Singh Thorpe'.split(
    ' ',
  );

/** The element at `index`, wrapping round the end of `values`. */
export function pickCyclic<T>(values: readonly T[], index: number): T {
  const value = values[index % values.length];
  if (value === undefined) {
    throw new RangeError(
      `values must not be empty and index must not be negative, received ${index}`,
    );
  }
  return value;
}

/** A customer in `district`. Consecutive values of `positionIndex` are neighbours. */
export function buildSampleCustomer(
  district: District,
  customerIndex: number,
  positionIndex: number,
): Customer {
  const street = pickCyclic(district.streets, Math.floor(positionIndex / 5));
  const houseNumber = (positionIndex % 5) * 4 + ((customerIndex - positionIndex) % 67) + 1;
  return buildCustomer({
    name: `${pickCyclic(FIRST_NAMES, customerIndex)} ${pickCyclic(LAST_NAMES, customerIndex)}`,
    address: `${houseNumber} ${street}, ${district.name}, ${district.postcode}`,
    lat: district.lat + Math.sin(positionIndex * 2.2) * 0.0002 + positionIndex * 0.00004,
    lng: district.lng + positionIndex * 0.0009,
    phone: `07700 900${String(customerIndex % 1000).padStart(3, '0')}`,
  });
}

/** The weekdays from `firstOffset` to `lastOffset` days after `today`, without today. */
export function listOtherWeekdays(
  today: CalendarDate,
  firstOffset: number,
  lastOffset: number,
): CalendarDate[] {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    addCalendarDays(today, firstOffset + index),
  ).filter(date => date !== today && !isWeekend(getDayStart(date)));
}

/** Epoch milliseconds of the local `time` (HH:mm) on `date`. */
export function toEpochMs(date: CalendarDate, time: string): number {
  return new Date(`${date}T${time}`).getTime();
}
