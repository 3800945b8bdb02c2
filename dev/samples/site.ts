import type { Store } from '../../src/shared/application/ports/Store';
import {
  atNoon,
  type LocalDate,
  plusDays,
} from '../../src/shared/domain/dates';
import { buildDay, type DayEntry } from './build';
import { dayInventor } from './inventDay';
import { seededRandom } from './random';
import { siteCrews } from './siteCrews';

const DAYS = 8 * 7;
const RAINED_OFF: DayEntry = {
  isNoWork: true,
  production: '0',
  hoursWorked: '2',
  lostReason: 'weather',
};

/** Six crews over eight weeks of weekdays, always ending on yesterday. */
export async function seedSite(store: Store, today: LocalDate): Promise<void> {
  const random = seededRandom(11);
  const dates = Array.from({ length: DAYS }, (_, index) =>
    plusDays(today, index - DAYS),
  ).filter(
    (date, index) => atNoon(date).getDay() % 6 !== 0 || index === DAYS - 1,
  );
  const [wetDay, forgottenDay] = [dates.at(-13), dates.at(-5)];

  for (const { plan, pace } of siteCrews()) {
    const invent = dayInventor(plan, pace, random);
    const worked = dates.filter(
      date => plan.crew.name !== 'Subbase' || date !== forgottenDay,
    );
    await store.saveCrew(plan.crew, plan.resources);
    await store.saveDay(
      ...worked.map(date =>
        buildDay(plan, date, date === wetDay ? RAINED_OFF : invent()),
      ),
    );
  }
  await store.setSettings({ lastBackupOn: plusDays(today, -6) });
}
