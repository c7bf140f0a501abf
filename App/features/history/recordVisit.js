export const recordVisit = () => () => {};
