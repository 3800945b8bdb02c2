export {
  costCrew,
  type CrewTotals,
  fixedCostOfShift,
  outputForProfit,
} from './crewCosting';
export {
  costDay,
  type DayCosting,
  plannedBreakEven,
  recostDay,
} from './dayCosting';
export { amountUsed, costPerUnit, shiftCost, splitHours } from './lineCosting';
