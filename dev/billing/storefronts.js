/** The fake store's prices in minor units, by currency and pack id. */
export const STOREFRONT_PRICES = {
  USD: { minutes_10: 199, minutes_30: 499, minutes_120: 1499 },
  EUR: { minutes_10: 199, minutes_30: 499, minutes_120: 1499 },
  JPY: { minutes_10: 300, minutes_30: 800, minutes_120: 2200 },
};

export const PRODUCT_TITLES = {
  minutes_10: '10 minutes',
  minutes_30: '30 minutes',
  minutes_120: '120 minutes',
};
