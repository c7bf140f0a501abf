export const clearHistory = () => () => {};
