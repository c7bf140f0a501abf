export const PROMOTIONS = [];
