const MIN_TRAVEL_DISTANCE = 32;

/**
 * Returns a function that takes the signed distance of each scroll event. It returns 'up' or 'down' once the content
 * has moved far enough that way without turning, and null until then, so that a trembling thumb changes nothing.
 */
export function createDirectionDetector() {
  let travelDistance = 0;
  return function detectDirection(distance) {
    const hasTurned = distance * travelDistance < 0;
    travelDistance = hasTurned ? distance : travelDistance + distance;
    if (Math.abs(travelDistance) < MIN_TRAVEL_DISTANCE) return null;
    travelDistance = 0;
    return distance > 0 ? 'down' : 'up';
  };
}
