import { EMPTY_PROFILE } from '../../src/model/profile';
import type { PlanContext } from '../../src/planning/context';

/** The fixed current date of every test that does not set its own. */
export const TEST_TODAY = '2027-01-08';

export function buildContext(overrides: Partial<PlanContext> = {}): PlanContext {
  return { today: TEST_TODAY, profile: EMPTY_PROFILE, savedTrips: [], ...overrides };
}
