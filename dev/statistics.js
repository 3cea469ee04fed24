export function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

export function roundNumber(value, digitCount = 0) {
  return Number(value.toFixed(digitCount));
}
