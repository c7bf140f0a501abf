export const MCP_PACK_ID = 'mcp_pack_1000';
export const CALLS_PER_PACK = 1000;

/** The subscription products in the paywall's order, with the months that one payment covers. */
const PLANS = [
  { id: 'quarterly', monthCount: 3 },
  { id: 'monthly', monthCount: 1 },
];

export function isPackPurchase({ productId }) {
  return productId === MCP_PACK_ID;
}

export function formatPrice({ price, currencyCode }, locale) {
  return new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode }).format(price);
}

/** Returns the plans among the store's `products`, each with its `monthlyPrice` and `savingPercent` over Monthly. */
export function getPlanOffers(products) {
  const findProduct = (productId) => products.find((product) => product.id === productId);
  const basePrice = findProduct('monthly')?.price;
  return PLANS.filter(({ id }) => findProduct(id)).map(({ id, monthCount }) => {
    const product = findProduct(id);
    const monthlyPrice = product.price / monthCount;
    const savingPercent = basePrice ? Math.floor(100 - (100 * monthlyPrice) / basePrice) : 0;
    return { ...product, monthCount, monthlyPrice, savingPercent };
  });
}
