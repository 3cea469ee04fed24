export function computeDotProduct(first, second) {
  return first.reduce((sum, value, index) => sum + value * second[index], 0);
}

/** Returns the unit vector in the direction of the sum of `vectors`, zero-padded to `dimension`. */
export function averageVectors(vectors, dimension) {
  const sum = Array.from({ length: dimension }, (_, index) =>
    vectors.reduce((total, vector) => total + (vector[index] ?? 0), 0),
  );
  const length = Math.hypot(...sum);
  return sum.map((value) => value / length);
}
