// The rules again in scaled integers, sharing no code with the app, to check it against.

const ONE = 10n ** 40n;

function exact(text) {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(40, '0'));
}

const times = (...factors) =>
  factors.reduce((product, factor) => (product * factor) / ONE);
const least = (a, b) => (a < b ? a : b);
const halfUp = (top, bottom) => (2n * top + bottom) / (2n * bottom);
const roundedUp = (top, bottom) => (top + bottom - 1n) / bottom;
const cents = value => halfUp(value * 100n, ONE);
const total = amounts => amounts.reduce((sum, amount) => sum + amount, 0n);

function fixedLineCost(line, worked, lost, share) {
  const [quantity, rate] = [exact(line.quantity), exact(line.rate)];
  if (line.rateBasis !== 'per_hour') {
    return cents(times(quantity, rate, share) / 100n);
  }
  const hours = line.hours ? exact(line.hours) : worked;
  let ordinary = hours;
  if (line.overtimeAfter) {
    ordinary = least(hours, exact(line.overtimeAfter));
  } else if (line.standbyRate) {
    ordinary = hours - least(lost, hours);
  }
  const otherRate = exact(line.overtimeRate ?? line.standbyRate ?? '0');
  return cents(
    times(quantity, times(rate, ordinary) + times(otherRate, hours - ordinary)),
  );
}

/** Amounts are in cents, and the two targets in hundredths. */
export function referenceDay({ production, hoursWorked, isNoWork, snapshot }) {
  const [made, worked, lost, share] = [
    production,
    hoursWorked,
    snapshot.lostHours,
    snapshot.sharePercent,
  ].map(exact);
  const lines = snapshot.lines.filter(line => !line.isOff);
  const perUnit = lines.filter(line => line.rateBasis === 'per_unit');
  const atFactor = line =>
    cents(times(exact(line.quantity), exact(line.rate), made));

  const fixedCost = total(
    lines
      .filter(line => !perUnit.includes(line))
      .map(line => fixedLineCost(line, worked, lost, share)),
  );
  const variableCost = total(
    perUnit.map(line =>
      line.used
        ? cents(times(exact(line.used), exact(line.rate)))
        : atFactor(line),
    ),
  );
  const otherIncome = total(snapshot.income.map(income => income.amount));
  const revenue = cents(times(made, exact(snapshot.revenueRate))) + otherIncome;

  const margin =
    exact(snapshot.revenueRate) -
    total(perUnit.map(line => times(exact(line.quantity), exact(line.rate))));
  const toCover =
    fixedCost + variableCost - total(perUnit.map(atFactor)) - otherIncome;
  const breakEven =
    margin > 0n ? roundedUp((toCover > 0n ? toCover : 0n) * ONE, margin) : null;

  return {
    revenue,
    fixedCost,
    variableCost,
    profit: revenue - fixedCost - variableCost,
    breakEven,
    perHour:
      breakEven === null || worked === 0n
        ? null
        : roundedUp(breakEven * ONE, worked),
    metTarget: breakEven === null ? null : made * 100n >= breakEven * ONE,
    lostTimeCost: isNoWork
      ? fixedCost
      : worked && halfUp(fixedCost * lost, worked),
  };
}
