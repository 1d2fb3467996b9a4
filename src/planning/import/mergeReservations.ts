import { groupBy } from '../../model/collections';
import { normalizeText } from '../../model/text';
import { getStartDate, isFlight, omitUndefined, type Reservation } from './reservation';

type Combine<Item> = (earlier: Item, later: Item) => Item;

/** Only recent entries are compared, which keeps merging linear in the number of reservations. */
const MAX_COMPARED_COUNT = 20;

export function areCompatible<Value>(left: Value | undefined, right: Value | undefined): boolean {
  return left === undefined || right === undefined || left === right;
}

/** True when one title contains the other, as "Hotel Sol" and "Hotel Sol Lisbon" do. */
export function areTitlesCompatible(left: string = '', right: string = ''): boolean {
  const [leftTitle, rightTitle] = [normalizeText(left), normalizeText(right)];
  return leftTitle.includes(rightTitle) || rightTitle.includes(leftTitle);
}

function isSameReservation(left: Reservation, right: Reservation): boolean {
  if (!areCompatible(getStartDate(left), getStartDate(right))) return false;
  if (isFlight(left) && isFlight(right)) {
    return (
      areCompatible(left.fromAirport, right.fromAirport) &&
      areCompatible(left.toAirport, right.toAirport)
    );
  }
  return !isFlight(left) && !isFlight(right) && areTitlesCompatible(left.title, right.title);
}

export function preferEarlier<Item extends Reservation>(earlier: Item, later: Item): Item {
  return { ...later, ...omitUndefined(earlier) };
}

/** Combines two equally reliable readings. A field on which they differ becomes undefined. */
export function dropDisagreements<Item extends Reservation>(earlier: Item, later: Item): Item {
  const entries = Object.entries(preferEarlier(earlier, later)).filter(([field, value]) =>
    areCompatible(value, later[field as keyof Item]),
  );
  return Object.fromEntries(entries) as Item;
}

/** Joins the mentions of one flight or stay, such as one for each passenger. Keeps source order. */
export function mergeReservations<Item extends Reservation>(
  reservations: readonly Item[],
  combine: Combine<Item>,
): Item[] {
  const entries = reservations.map((reservation) => ({ reservation, isDuplicate: false }));
  const groups = groupBy(entries, ({ reservation }) =>
    isFlight(reservation) ? reservation.flightNo : getStartDate(reservation),
  );
  for (const group of groups.values()) {
    const distinctEntries: typeof entries = [];
    for (const entry of group) {
      const match = distinctEntries
        .slice(-MAX_COMPARED_COUNT)
        .find(({ reservation }) => isSameReservation(reservation, entry.reservation));
      entry.isDuplicate = match !== undefined;
      if (match) match.reservation = combine(match.reservation, entry.reservation);
      else distinctEntries.push(entry);
    }
  }
  return entries.filter(({ isDuplicate }) => !isDuplicate).map(({ reservation }) => reservation);
}
