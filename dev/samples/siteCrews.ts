import { findOperation } from '../../src/features/crews/domain/catalogue';
import type { Crew, CrewPlan } from '../../src/shared/domain/crew';
import { buildPlan, type LineSpec } from './build';

export function crewOn(
  operationId: string,
  terms: Partial<Crew>,
  lines: LineSpec[],
): CrewPlan {
  const { name, unit } = findOperation(operationId)!;
  return buildPlan({ operationId, operationName: name, unit, ...terms }, lines);
}

/** Made-up crews and rates, each with its usual output as a multiple of break-even. */
export const siteCrews = (): { plan: CrewPlan; pace: number }[] => [
  {
    pace: 1.2,
    plan: crewOn(
      'bulk-excavation',
      { name: 'Cut 2', revenueRatePerUnit: '9.5', profitTarget: '12' },
      [
        [
          'plant',
          'Excavator, 30 t',
          '1',
          '185',
          'per_hour',
          { standbyRate: '80' },
        ],
        [
          'plant',
          'Dump truck',
          '2',
          '132.5',
          'per_hour',
          { standbyRate: '55' },
        ],
        ['labour', 'Foreman', '0.5', '620', 'per_day'],
        ['labour', 'Spotter', '1', '39', 'per_hour'],
        ['subcontractor', 'Tip fees', '1', '1.5', 'per_unit'],
      ],
    ),
  },
  {
    pace: 1.3,
    plan: crewOn(
      'pipe-laying',
      { name: 'Drainage', revenueRatePerUnit: '150' },
      [
        ['plant', 'Excavator', '1', '120', 'per_hour', { standbyRate: '55' }],
        ['plant', 'Trench box', '2', '85', 'per_day'],
        [
          'labour',
          'Pipelayer',
          '1',
          '54',
          'per_hour',
          { overtimeAfter: '8', overtimeRate: '81' },
        ],
        [
          'labour',
          'Labourer',
          '2',
          '42.5',
          'per_hour',
          { overtimeAfter: '8', overtimeRate: '63.75' },
        ],
        ['material', 'Pipe, 375 mm', '1.02', '61.4', 'per_unit'],
        ['material', 'Bedding', '0.35', '38', 'per_unit'],
      ],
    ),
  },
  {
    pace: 1.16,
    plan: crewOn(
      'kerb-laying',
      { name: 'Kerb north', revenueRatePerUnit: '45' },
      [
        ['plant', 'Excavator', '1', '120', 'per_hour'],
        ['labour', 'Kerb layer', '3', '400', 'per_day'],
        ['material', 'Kerb units', '1', '15', 'per_unit'],
      ],
    ),
  },
  {
    pace: 1,
    plan: crewOn(
      'asphalt-paving',
      { name: 'Night paving', revenueRatePerUnit: '142', shiftHours: '8' },
      [
        ['plant', 'Paver', '1', '290', 'per_hour', { standbyRate: '140' }],
        ['plant', 'Steel roller', '2', '88', 'per_hour'],
        [
          'labour',
          'Raker',
          '4',
          '61',
          'per_hour',
          { overtimeAfter: '8', overtimeRate: '91.5' },
        ],
        ['material', 'Asphalt', '1.03', '104', 'per_unit'],
        ['subcontractor', 'Haulage', '1', '7.2', 'per_unit'],
        ['subcontractor', 'Traffic control', '1', '1350', 'lump_sum_day'],
      ],
    ),
  },
  {
    pace: 1.18,
    plan: crewOn(
      'concrete-pour',
      { name: 'Structures', revenueRatePerUnit: '345', shiftHours: '9' },
      [
        ['plant', 'Vibrator', '2', '45', 'per_day'],
        ['labour', 'Concreter', '4', '49', 'per_hour'],
        ['material', 'Ready-mix concrete', '1.05', '228', 'per_unit'],
        ['subcontractor', 'Concrete pump', '1', '1180', 'lump_sum_day'],
      ],
    ),
  },
  {
    pace: 1.12,
    plan: crewOn(
      'granular-subbase-and-base',
      { name: 'Subbase', revenueRatePerUnit: '78' },
      [
        ['plant', 'Grader', '1', '165', 'per_hour', { standbyRate: '70' }],
        ['plant', 'Roller', '1', '640', 'per_day'],
        ['plant', 'Water cart', '1', '95', 'per_hour'],
        ['labour', 'Foreman', '0.5', '620', 'per_day'],
        ['material', 'Crushed rock', '2.2', '27.5', 'per_unit'],
      ],
    ),
  },
];
