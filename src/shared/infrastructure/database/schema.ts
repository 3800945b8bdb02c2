import { sql } from 'drizzle-orm/sql';
import {
  check,
  foreignKey,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { LOST_REASONS } from '../../domain/day';
import { MAX_AMOUNT } from '../../domain/limits';
import { CATEGORIES, RATE_BASES } from '../../domain/line';
import { allOf, cents, figure, flag, isBetween, isOneOf } from './columns';

export const crews = sqliteTable(
  'crews',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    // SQLite folds the case of ASCII only, so the app supplies the folded name.
    nameKey: text('name_key').notNull(),
    operationId: text('operation_id').notNull(),
    operationName: text('operation_name').notNull(),
    unit: text('unit').notNull(),
    currency: text('currency').notNull(),
    revenueRatePerUnit: figure('revenue_rate', 'revenueRate').notNull(),
    shiftHours: figure('shift_hours', 'shiftHours').notNull(),
    profitTarget: figure('profit_target', 'profitTarget'),
    archived: flag('archived').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    planChangedAt: text('plan_changed_at').notNull(),
  },
  crew => [
    uniqueIndex('crews_unique_name').on(crew.nameKey),
    uniqueIndex('crews_denomination').on(crew.id, crew.unit, crew.currency),
    check(
      'crews_ranges',
      allOf(
        sql`length(${crew.name}) between 1 and 60`,
        sql`${crew.revenueRatePerUnit} > 0`,
        isBetween(crew.shiftHours, 100, 2400),
        isBetween(crew.archived, 0, 1),
      ),
    ),
  ],
);

export const resources = sqliteTable(
  'resources',
  {
    id: text('id').primaryKey(),
    crewId: text('crew_id')
      .notNull()
      .references(() => crews.id, { onDelete: 'cascade' }),
    category: text('category', { enum: CATEGORIES }).notNull(),
    description: text('description').notNull(),
    quantity: figure('quantity', 'quantity').notNull(),
    rate: figure('rate', 'rate').notNull(),
    rateBasis: text('rate_basis', { enum: RATE_BASES }).notNull(),
    needsRate: flag('needs_rate').notNull(),
    overtimeAfter: figure('overtime_after', 'hours'),
    overtimeRate: figure('overtime_rate', 'rate'),
    standbyRate: figure('standby_rate', 'rate'),
    sortOrder: integer('sort_order').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  line => [
    index('resources_by_crew').on(line.crewId),
    check(
      'resources_ranges',
      allOf(
        isOneOf(line.category, CATEGORIES),
        isOneOf(line.rateBasis, RATE_BASES),
        sql`${line.quantity} > 0`,
        sql`${line.rate} >= 0`,
      ),
    ),
    check(
      'resources_whole_overtime_rule',
      sql`(${line.overtimeAfter} is null) = (${line.overtimeRate} is null)`,
    ),
  ],
);

export const days = sqliteTable(
  'days',
  {
    id: text('id').primaryKey(),
    crewId: text('crew_id').notNull(),
    date: text('date').notNull(),
    operationName: text('operation_name').notNull(),
    unit: text('unit').notNull(),
    currency: text('currency').notNull(),
    production: figure('production', 'production').notNull(),
    hoursWorked: figure('hours_worked', 'hours').notNull(),
    revenue: cents('revenue').notNull(),
    otherIncome: cents('other_income').notNull(),
    fixedCost: cents('fixed_cost').notNull(),
    variableCost: cents('variable_cost').notNull(),
    totalCost: cents('total_cost').notNull(),
    profit: cents('profit').notNull(),
    plantCost: cents('plant_cost').notNull(),
    labourCost: cents('labour_cost').notNull(),
    materialCost: cents('material_cost').notNull(),
    subcontractorCost: cents('subcontractor_cost').notNull(),
    // Text, because a margin near zero gives a break-even past 64 bits.
    breakEvenUnits: text('break_even_units'),
    targetPerHour: text('target_per_hour'),
    metTarget: flag('met_target'),
    lostTimeHours: figure('lost_time_hours', 'hours').notNull(),
    lostTimeCost: cents('lost_time_cost').notNull(),
    lostReason: text('lost_reason', { enum: LOST_REASONS }),
    isNoWork: flag('is_no_work').notNull(),
    isIncomplete: flag('is_incomplete').notNull(),
    note: text('note').notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  day => [
    // Fixes a crew's unit and currency once it has days, so its sums never mix them.
    foreignKey({
      columns: [day.crewId, day.unit, day.currency],
      foreignColumns: [crews.id, crews.unit, crews.currency],
    }),
    uniqueIndex('days_one_per_crew_and_date').on(day.crewId, day.date),
    // The three sums read nothing but these indexes.
    index('days_sum_by_crew').on(
      day.crewId,
      day.date,
      day.isIncomplete,
      day.metTarget,
      day.production,
      day.hoursWorked,
      day.revenue,
      day.otherIncome,
      day.totalCost,
      day.plantCost,
      day.labourCost,
      day.materialCost,
      day.subcontractorCost,
    ),
    index('days_sum_by_date').on(
      day.date,
      day.currency,
      day.crewId,
      day.isIncomplete,
      day.revenue,
      day.totalCost,
    ),
    index('days_sum_lost_time')
      .on(
        day.date,
        day.currency,
        day.crewId,
        day.lostReason,
        day.lostTimeHours,
        day.lostTimeCost,
      )
      .where(sql`lost_reason is not null`),
    index('days_noted')
      .on(day.date, day.crewId)
      .where(sql`note <> ''`),
    index('days_incomplete')
      .on(day.date, day.crewId)
      .where(sql`is_incomplete = 1`),
    check(
      'days_ranges',
      allOf(
        sql`${day.date} is date(${day.date}, '+0 days')`,
        sql`${day.production} >= 0`,
        sql`length(${day.note}) <= 500`,
        isBetween(day.hoursWorked, 0, 2400),
        isBetween(day.revenue, 0, MAX_AMOUNT),
        isBetween(day.totalCost, 0, MAX_AMOUNT),
        ...[day.metTarget, day.isNoWork, day.isIncomplete].map(column =>
          isBetween(column, 0, 1),
        ),
        isOneOf(day.lostReason, LOST_REASONS),
      ),
    ),
    check(
      'days_add_up',
      allOf(
        sql`${day.totalCost} = ${day.fixedCost} + ${day.variableCost}`,
        sql`${day.totalCost} = ${day.plantCost} + ${day.labourCost} + ${day.materialCost} + ${day.subcontractorCost}`,
        sql`${day.profit} = ${day.revenue} - ${day.totalCost}`,
      ),
    ),
    check(
      'days_lost_time_has_reason',
      sql`(${day.lostTimeHours} = 0) = (${day.lostReason} is null)`,
    ),
  ],
);

/** Apart from its day, so that lists and exports never page through snapshots. */
export const daySnapshots = sqliteTable('day_snapshots', {
  dayId: text('day_id')
    .primaryKey()
    .references(() => days.id, { onDelete: 'cascade' }),
  snapshot: text('snapshot').notNull(),
});

/**
 * One row in a backup. In the live database it is empty, except from the moment
 * a restore commits until its settings have been applied.
 */
export const manifest = sqliteTable('manifest', {
  settings: text('settings').notNull(),
  /** Days that were already unreadable when the backup was made. */
  unreadableDays: integer('unreadable_days').notNull(),
});

/** Children before their parents. */
export const TABLES = [manifest, daySnapshots, days, resources, crews];
