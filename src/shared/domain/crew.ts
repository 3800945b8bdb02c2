import type { Decimal } from './exact';
import type { Line } from './line';

/** What a crew's figures are counted in. */
export interface Denomination {
  unit: string;
  currency: string;
}

export interface Crew extends Denomination {
  id: string;
  name: string;
  operationId: string;
  operationName: string;
  revenueRatePerUnit: Decimal;
  shiftHours: Decimal;
  /** The profit aimed for, as a percentage of revenue. */
  profitTarget: Decimal | null;
  archived: boolean;
  createdAt: string;
  updatedAt: string;
  /** When its lines, revenue rate or shift length last changed. */
  planChangedAt: string;
}

export interface Resource extends Line {
  id: string;
  crewId: string;
  sortOrder: number;
  updatedAt: string;
}

export interface CrewPlan {
  crew: Crew;
  resources: Resource[];
}
