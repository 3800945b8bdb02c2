import type { LocalDate } from '../../domain/dates';
import { requiredContext } from '../requiredContext';

export const [TodayContext, useToday] = requiredContext<LocalDate>('Today');
